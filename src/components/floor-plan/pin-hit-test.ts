import { findNearest, getPinDiameter, measureDistance } from '../../utils/pin-geometry';
import { convertToPlan, type Point } from '../../utils/plan-geometry';
import type { PlanPin, PlanProjection } from './floor-plan-types';

/** Leaves room to pan, or to add a desk, between pins. */
export const NARROW_HIT_SLOP = 5;
export const WIDE_HIT_SLOP = 16;

/** The pin nearest to the viewport's `position`, if its edge is within `hitSlop` of it. */
export function findPinAt(
  position: Point,
  pins: PlanPin[],
  { layout, transform, pinSpacing }: PlanProjection,
  hitSlop: number,
): PlanPin | undefined {
  'worklet';
  const current = transform.get();
  const point = convertToPlan(position, current, layout.plan);
  const pin = findNearest(pins, point, layout.plan);
  if (!pin) {
    return undefined;
  }
  const distance = measureDistance(pin, point, layout.plan) * current.scale;
  return distance <= getPinDiameter(current.scale, pinSpacing) / 2 + hitSlop ? pin : undefined;
}
