import { clamp } from 'react-native-reanimated';
import { MAX_SCALE } from './plan-geometry';

// `pinSpacing` is the distance between neighbouring pins at 1×, and `spacing` at the current zoom.
// Worklets are not hoisted, so each function is defined before its callers.

export const MAX_LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT_RATIO = 1.2;

const MIN_LABEL_FONT_SIZE = 8;
const FONT_SIZE_TO_SPACING_RATIO = 0.28;
const GAP_TO_SPACING_RATIO = 0.12;
const FULL_SIZE_LABEL_SPACING = 40;
const MIN_LABEL_SPACING = 23;
const DENSE_FLOOR_LABEL_SCALE = 4.5;

/** The `spacing` from which labels show. A dense floor gets smaller ones near the maximum zoom. */
export function getLabelThreshold(pinSpacing: number): number {
  'worklet';
  return clamp(pinSpacing * DENSE_FLOOR_LABEL_SCALE, MIN_LABEL_SPACING, FULL_SIZE_LABEL_SPACING);
}

export function getLabelFontSize(spacing: number): number {
  'worklet';
  return clamp(spacing * FONT_SIZE_TO_SPACING_RATIO, MIN_LABEL_FONT_SIZE, MAX_LABEL_FONT_SIZE);
}

/**
 * The largest pin that leaves room for its label and a gap above the next pin. The limit also
 * applies before labels show, so that a pin never shrinks while the user zooms in.
 */
export function getMaxDiameterAboveLabel(scale: number, pinSpacing: number): number {
  'worklet';
  const threshold = getLabelThreshold(pinSpacing);
  if (pinSpacing * MAX_SCALE < threshold) {
    return Infinity;
  }
  const spacing = Math.max(pinSpacing * scale, threshold);
  const labelHeight = getLabelFontSize(spacing) * LABEL_LINE_HEIGHT_RATIO;
  return spacing - spacing * GAP_TO_SPACING_RATIO - labelHeight;
}
