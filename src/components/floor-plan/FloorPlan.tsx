import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lightColors } from '../../themes/colors';
import { radius } from '../../themes/dimensions';
import { computePlanLayout, getAspectRatio } from '../../utils/plan-geometry';
import { PlanCanvas } from './PlanCanvas';
import { ZOOM_CONTROLS_THICKNESS } from './ZoomControls';
import type { PlanContent } from './floor-plan-types';
import { useViewportSize } from './useViewportSize';

interface FloorPlanProps extends PlanContent {
  /** The height of the bottom edge that a sheet covers. The plan can be panned clear of it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** A zoomable plan with pins. It fills its parent. */
export function FloorPlan({ bottomInset = 0, style, ...content }: FloorPlanProps): ReactElement {
  const [viewport, handleLayout] = useViewportSize();
  const aspectRatio = getAspectRatio(content.floor);
  const layout = useMemo(
    () =>
      computePlanLayout({
        viewport,
        aspectRatio,
        controlsThickness: ZOOM_CONTROLS_THICKNESS,
        bottomInset,
      }),
    [viewport, aspectRatio, bottomInset],
  );

  return (
    <View testID="floor-plan" onLayout={handleLayout} style={[styles.viewport, style]}>
      {viewport.width > 0 && <PlanCanvas key={content.floor.id} layout={layout} {...content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: lightColors.background,
  },
});
