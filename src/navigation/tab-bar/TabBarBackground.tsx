import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../themes/theme';

/** The distance from the right edge to the centre of the notch. */
export const NOTCH_CENTER_INSET = 54;
const NOTCH_HALF_WIDTH = 50;
// A rounded shoulder, a half circle around the scan button, and the mirrored shoulder.
const NOTCH_PATH = 'q 10 0 12.5 10.5 a 39 39 0 0 0 75 0 q 2.5 -10.5 12.5 -10.5';

interface TabBarBackgroundProps {
  height: number;
}

export function TabBarBackground({ height }: TabBarBackgroundProps): ReactElement {
  const colors = useColors();
  const { width } = useSafeAreaFrame();
  const notchStart = width - NOTCH_CENTER_INSET - NOTCH_HALF_WIDTH;
  const topEdge = `M 0 0.5 H ${notchStart} ${NOTCH_PATH} H ${width}`;

  return (
    <Svg width={width} height={height} style={styles.background}>
      <Rect width={width} height={height} fill={colors.background} />
      <Path d={`${topEdge} V ${height} H 0 Z`} fill={colors.tabBar} />
      <Path d={topEdge} fill="none" stroke={colors.border} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', bottom: 0 },
});
