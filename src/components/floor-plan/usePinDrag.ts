import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampToPlan, convertToPlan, type Point } from '../../utils/plan-geometry';
import type { PlanCallbacks, PlanPin, PlanProjection } from './floor-plan-types';
import { findPinAt, NARROW_HIT_SLOP } from './pin-hit-test';

/** Worklets for the pan gesture to call. Positions are in viewport coordinates. */
export interface PinDrag {
  recordTouch(position: Point): void;
  /** Starts dragging the pin under the recorded touch, if there is one. */
  start(): void;
  isActive(): boolean;
  moveTo(position: Point): void;
  finish(isCompleted: boolean): void;
}

export function usePinDrag(
  pins: PlanPin[],
  projection: PlanProjection,
  onMovePin: PlanCallbacks['onMovePin'],
): { drag: PinDrag; dragPoint: SharedValue<Point>; draggedPin?: PlanPin } {
  const [draggedPinId, setDraggedPinId] = useState<string | null>(null);
  const activePinId = useSharedValue<string | null>(null);
  const touchPosition = useSharedValue({ x: 0, y: 0 });
  const dragPoint = useSharedValue({ x: 0, y: 0 });
  const draggablePins = onMovePin ? pins : [];

  function dropPin(pinId: string | null, point: Point): void {
    if (pinId !== null) {
      onMovePin?.(pinId, point);
    }
    setDraggedPinId(null);
  }

  const drag: PinDrag = {
    recordTouch: ({ x, y }) => {
      'worklet';
      touchPosition.set({ x, y });
    },
    start: () => {
      'worklet';
      const pin = findPinAt(touchPosition.get(), draggablePins, projection, NARROW_HIT_SLOP);
      if (pin) {
        activePinId.set(pin.id);
        dragPoint.set({ x: pin.x, y: pin.y });
        scheduleOnRN(setDraggedPinId, pin.id);
      }
    },
    isActive: () => {
      'worklet';
      return activePinId.get() !== null;
    },
    moveTo: position => {
      'worklet';
      const { transform, layout } = projection;
      dragPoint.set(clampToPlan(convertToPlan(position, transform.get(), layout.plan)));
    },
    finish: isCompleted => {
      'worklet';
      scheduleOnRN(dropPin, isCompleted ? activePinId.get() : null, dragPoint.get());
      activePinId.set(null);
    },
  };

  return { drag, dragPoint, draggedPin: draggablePins.find(pin => pin.id === draggedPinId) };
}
