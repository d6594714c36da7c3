import { clamp } from 'react-native-reanimated';
import { getMaxDiameterAboveLabel } from './label-geometry';
import { MAX_SCALE, MIN_SCALE, type Point, type Size } from './plan-geometry';

// Worklets are not hoisted, so each function is defined before its callers.

export const MAX_PIN_DIAMETER = 30;

const MIN_PIN_DIAMETER = 4;
const BASE_PIN_DIAMETER = 22;
const DIAMETER_GROWTH_PER_SCALE = 6;
const MAX_DIAMETER_TO_SPACING_RATIO = 0.88;
const MIN_TAP_SPACING = 18;
const SPARSE_SPACING = 100;
// Not the minimum: one pair of overlapping desks would shrink every pin of the floor.
const SPACING_QUANTILE = 0.25;

/** The distance between two plan points on a plan of the given size. */
export function measureDistance(first: Point, second: Point, plan: Size): number {
  'worklet';
  return Math.hypot((first.x - second.x) * plan.width, (first.y - second.y) * plan.height);
}

export function findNearest<Item extends Point>(
  items: Item[],
  target: Point,
  plan: Size,
): Item | undefined {
  'worklet';
  let nearestItem: Item | undefined;
  let minDistance = Infinity;
  for (const item of items) {
    const distance = measureDistance(item, target, plan);
    if (distance < minDistance) {
      nearestItem = item;
      minDistance = distance;
    }
  }
  return nearestItem;
}

/** The typical distance between neighbouring pins at 1×. */
export function measurePinSpacing(points: Point[], plan: Size): number {
  const sortedPoints = [...points].sort((first, second) => first.x - second.x);
  const distances = sortedPoints.map((point, index) => {
    let minDistance = SPARSE_SPACING;
    for (const step of [-1, 1]) {
      for (let otherIndex = index + step; ; otherIndex += step) {
        const other = sortedPoints[otherIndex];
        if (!other || Math.abs(other.x - point.x) * plan.width >= minDistance) {
          break;
        }
        minDistance = Math.min(minDistance, measureDistance(point, other, plan));
      }
    }
    return minDistance;
  });
  distances.sort((first, second) => first - second);
  return distances[Math.floor(distances.length * SPACING_QUANTILE)] ?? SPARSE_SPACING;
}

export function getPinDiameter(scale: number, pinSpacing: number): number {
  'worklet';
  const spacing = pinSpacing * scale;
  const grownDiameter = BASE_PIN_DIAMETER + (scale - MIN_SCALE) * DIAMETER_GROWTH_PER_SCALE;
  const diameterAboveLabel = getMaxDiameterAboveLabel(scale, pinSpacing);
  return clamp(
    Math.min(grownDiameter, diameterAboveLabel, spacing * MAX_DIAMETER_TO_SPACING_RATIO),
    MIN_PIN_DIAMETER,
    MAX_PIN_DIAMETER,
  );
}

/** Whether a tap is ambiguous at `scale` and zooming in would help. */
export function isTooDenseToTap(scale: number, pinSpacing: number): boolean {
  return pinSpacing * scale < MIN_TAP_SPACING && scale < MAX_SCALE;
}
