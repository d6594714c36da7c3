import { useState } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  alignPoint,
  clampTransform,
  getVisibleCenter,
  MIN_SCALE,
  zoomAbout,
  type PlanLayout,
  type PlanTransform,
  type Point,
} from '../../utils/plan-geometry';

const ZOOM_ANIMATION = { duration: 220 };
const SETTLE_DEBOUNCE = { duration: 60, reduceMotion: ReduceMotion.Never };

export interface CameraValues extends Record<keyof PlanTransform, SharedValue<number>> {
  focalPoint: SharedValue<Point>;
  activeGestureCount: SharedValue<number>;
  /** Whether the latest animation of `x` and `y` is a pan's momentum, and not a zoom. */
  hasMomentum: SharedValue<boolean>;
}

export interface PlanCamera {
  values: CameraValues;
  transform: DerivedValue<PlanTransform>;
  /** `transform` as React state. It updates only after the plan has stopped moving. */
  settledTransform: PlanTransform;
  /** `position` defaults to the centre of the viewport. */
  zoomBy(factor: number, position?: Point): void;
  centerOn(point: Point, minScale: number): void;
}

export function usePlanCamera(layout: PlanLayout): PlanCamera {
  const initialTransform = clampTransform({ scale: MIN_SCALE, x: Infinity, y: Infinity }, layout);
  const scale = useSharedValue(initialTransform.scale);
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const focalPoint = useSharedValue(getVisibleCenter(layout));
  const activeGestureCount = useSharedValue(0);
  const hasMomentum = useSharedValue(false);
  const values = { scale, x, y, focalPoint, activeGestureCount, hasMomentum };
  // Clamping here keeps the plan in bounds when the layout changes.
  const transform = useDerivedValue(() =>
    clampTransform({ scale: scale.get(), x: x.get(), y: y.get() }, layout),
  );
  const settledTransform = useSettledTransform(transform, activeGestureCount, initialTransform);

  function animateTo(target: PlanTransform): void {
    hasMomentum.set(false);
    scale.set(withTiming(target.scale, ZOOM_ANIMATION));
    x.set(withTiming(target.x, ZOOM_ANIMATION));
    y.set(withTiming(target.y, ZOOM_ANIMATION));
  }

  function zoomBy(factor: number, position = getVisibleCenter(layout)): void {
    animateTo(zoomAbout(transform.get(), { position, factor }, layout));
  }

  function centerOn(point: Point, minScale: number): void {
    const position = getVisibleCenter(layout);
    animateTo(alignPoint({ point, position, scale: Math.max(scale.get(), minScale) }, layout));
  }

  return { values, transform, settledTransform, zoomBy, centerOn };
}

function useSettledTransform(
  transform: DerivedValue<PlanTransform>,
  activeGestureCount: SharedValue<number>,
  initialTransform: PlanTransform,
): PlanTransform {
  const [settledTransform, setSettledTransform] = useState(initialTransform);
  const debounceProgress = useSharedValue(0);

  useAnimatedReaction(
    () => (activeGestureCount.get() > 0 ? null : transform.get()),
    releasedTransform => {
      // Assigning a value cancels the pending animation, whose callback then gets `false`.
      debounceProgress.set(0);
      if (releasedTransform === null) {
        return;
      }
      debounceProgress.set(
        withTiming(1, SETTLE_DEBOUNCE, isFinished => {
          if (isFinished) {
            scheduleOnRN(setSettledTransform, releasedTransform);
          }
        }),
      );
    },
  );

  return settledTransform;
}
