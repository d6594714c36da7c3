import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { getPanBounds, type PlanLayout, type Point } from '../../utils/plan-geometry';
import type { CameraValues } from './usePlanCamera';

/** Worklets for the pan gesture to call. They keep the plan moving after the finger lifts. */
export interface PanMomentum {
  /** Stops the previous gesture's momentum, but not a zoom animation. */
  reset(): void;
  recordMovement(change: Point, pointerCount: number): void;
  start(velocity: Point): void;
}

export function usePanMomentum(camera: CameraValues, layout: PlanLayout): PanMomentum {
  const { scale, x, y, hasMomentum } = camera;
  const isMultiTouch = useSharedValue(false);
  const lastChange = useSharedValue({ x: 0, y: 0 });

  return {
    reset: () => {
      'worklet';
      if (hasMomentum.get()) {
        cancelAnimation(x);
        cancelAnimation(y);
      }
      hasMomentum.set(false);
      isMultiTouch.set(false);
    },
    recordMovement: (change, pointerCount) => {
      'worklet';
      if (pointerCount > 1) {
        isMultiTouch.set(true);
      }
      if (change.x !== 0 || change.y !== 0) {
        lastChange.set(change);
      }
    },
    start: velocity => {
      'worklet';
      // The velocity is a curve fit, whose sign can flip when touch events arrive unevenly.
      const isReversed = velocity.x * lastChange.get().x + velocity.y * lastChange.get().y < 0;
      // After a pinch, Android reports the velocity of one finger and not of their centre.
      if (isReversed || isMultiTouch.get()) {
        return;
      }
      const bounds = getPanBounds(scale.get(), layout);
      x.set(withDecay({ velocity: velocity.x, clamp: bounds.x }));
      y.set(withDecay({ velocity: velocity.y, clamp: bounds.y }));
      hasMomentum.set(true);
    },
  };
}
