import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { sizes } from '../../themes/dimensions';
import { isTooDenseToTap } from '../../utils/pin-geometry';
import { convertToPlan, isWithinBounds, MAX_SCALE, type Point } from '../../utils/plan-geometry';
import type { PlanCallbacks, PlanPin, PlanProjection } from './floor-plan-types';
import { findPinAt, NARROW_HIT_SLOP, WIDE_HIT_SLOP } from './pin-hit-test';
import type { PlanCamera } from './usePlanCamera';

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 24;
const UNIT_SIZE = { width: 1, height: 1 };

interface TapOptions extends Pick<PlanCallbacks, 'onPressPin' | 'onPressPlan'> {
  pins: PlanPin[];
  projection: PlanProjection;
  camera: PlanCamera;
}

/** A tap on a pin acts at once. Only a tap beside the pins waits for a possible second tap. */
export function useTapGesture(options: TapOptions): ComposedGesture {
  const { pins, projection, camera, onPressPin, onPressPlan } = options;
  const { layout, transform, pinSpacing } = projection;
  const hitSlop = onPressPlan ? NARROW_HIT_SLOP : WIDE_HIT_SLOP;
  // Pressing a pin may move the plan, so the delayed handlers cannot repeat the hit test.
  const wasPinHit = useSharedValue(false);

  function handlePinTap(position: Point): void {
    const pin = onPressPin && findPinAt(position, pins, projection, hitSlop);
    wasPinHit.set(pin !== undefined);
    if (!pin) {
      return;
    }
    const { scale } = transform.get();
    if (isTooDenseToTap(scale, pinSpacing)) {
      camera.zoomBy(sizes.touchTarget / (pinSpacing * scale), position);
    } else {
      onPressPin?.(pin.id);
    }
  }

  function handlePlanTap(position: Point): void {
    const point = convertToPlan(position, transform.get(), layout.plan);
    if (!wasPinHit.get() && isWithinBounds(point, UNIT_SIZE, 0)) {
      onPressPlan?.(point);
    }
  }

  function handleDoubleTap(position: Point): void {
    if (!wasPinHit.get()) {
      const isAtMaxScale = transform.get().scale === MAX_SCALE;
      camera.zoomBy(isAtMaxScale ? 1 / MAX_SCALE : DOUBLE_TAP_ZOOM_FACTOR, position);
    }
  }

  return Gesture.Simultaneous(
    createTap('plan-pin-tap', handlePinTap),
    Gesture.Exclusive(
      createTap('plan-double-tap', handleDoubleTap)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_MAX_DELAY_MS),
      createTap('plan-tap', handlePlanTap),
    ),
  );
}

function createTap(testId: string, onTap: (position: Point) => void): TapGesture {
  return Gesture.Tap()
    .withTestId(testId)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(onTap);
}
