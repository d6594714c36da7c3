import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { MIN_SCALE } from '../../utils/plan-geometry';
import { Typography } from '../typography/Typography';
import { ZOOM_CONTROLS_LENGTH, ZOOM_CONTROLS_THICKNESS } from './ZoomControls';
import type { PlanProjection } from './floor-plan-types';

interface PlanHintProps extends Pick<PlanProjection, 'transform'> {
  text: string;
}

export function PlanHint({ text, transform }: PlanHintProps): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: transform.get().scale > MIN_SCALE ? 0 : 1,
  }));

  return (
    <Animated.View aria-hidden style={[styles.hint, visibilityStyle]}>
      <Typography variant="detail" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {text}
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: spacing.md,
    right: ZOOM_CONTROLS_LENGTH,
    height: ZOOM_CONTROLS_THICKNESS,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
