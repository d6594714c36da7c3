import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lightColors } from '../../themes/colors';
import { radius } from '../../themes/dimensions';
import { MAX_PIN_DIAMETER } from '../../utils/pin-geometry';
import {
  alignPoint,
  convertToViewport,
  getAspectRatio,
  getVisibleCenter,
  type PlanLayout,
} from '../../utils/plan-geometry';
import { PinIcon } from './PinIcon';
import { PinLabel } from './PinLabel';
import { PlanImage } from './PlanImage';
import { PlanScrim } from './PlanScrim';
import type { PlanFloor, PlanPin } from './floor-plan-types';
import { useViewportSize } from './useViewportSize';

const PREVIEW_HEIGHT = 200;
const PLAN_WIDTH = 900;
const MAX_LABEL_WIDTH = 140;

interface DeskPlanPreviewProps {
  floor: PlanFloor;
  pin: Omit<PlanPin, 'id'>;
  style?: StyleProp<ViewStyle>;
}

/** A static crop of the plan around one desk. */
export function DeskPlanPreview({ floor, pin, style }: DeskPlanPreviewProps): ReactElement {
  const [viewport, handleLayout] = useViewportSize();
  const plan = { width: PLAN_WIDTH, height: PLAN_WIDTH / getAspectRatio(floor) };
  const frame = { x: 0, y: 0, ...viewport };
  const layout: PlanLayout = { viewport, frame, plan, controlsDirection: 'row', bottomInset: 0 };
  const transform = alignPoint(
    { point: pin, position: getVisibleCenter(layout), scale: 1 },
    layout,
  );
  const position = convertToViewport(pin, transform, plan);

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.preview, style]}>
      {viewport.width > 0 && (
        <>
          <View style={[styles.plan, plan, { left: transform.x, top: transform.y }]}>
            {floor.planImageUrl !== null && <PlanImage url={floor.planImageUrl} />}
          </View>
          <PlanScrim />
          <View style={[styles.pin, { left: position.x, top: position.y }]}>
            <PinIcon variant={pin.variant} />
          </View>
          <PinLabel
            label={pin.label}
            pinPosition={position}
            pinDiameter={MAX_PIN_DIAMETER}
            maxWidth={MAX_LABEL_WIDTH}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: lightColors.border,
    borderRadius: radius.card,
    backgroundColor: lightColors.surface,
  },
  plan: { position: 'absolute' },
  pin: { position: 'absolute', margin: -MAX_PIN_DIAMETER / 2 },
});
