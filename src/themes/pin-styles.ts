import type { PinGlyph } from '../utils/pin-paths';
import { lightColors, pinColors } from './colors';

/** The five steps of the heat scale, from least to most used. */
export const HEAT_VARIANTS = ['heat1', 'heat2', 'heat3', 'heat4', 'heat5'] as const;

export type PinVariant =
  | 'free'
  | 'suggested'
  | 'booked'
  | 'mine'
  | 'disabled'
  | 'unknown'
  | 'selected'
  | 'preview'
  | (typeof HEAT_VARIANTS)[number];

interface PinStyle {
  fill: string;
  /** The colour of the outline and the glyph. */
  stroke: string;
  glyph?: PinGlyph;
}

const { free, booked, mine, selected, ring } = pinColors;
const HEAT_OUTLINE = '#0F4A1E';

export const pinStyles: Record<PinVariant, PinStyle> = {
  free: { fill: free, stroke: ring },
  suggested: { fill: free, stroke: ring, glyph: 'bolt' },
  booked: { fill: booked, stroke: ring, glyph: 'person' },
  mine: { fill: mine, stroke: ring, glyph: 'star' },
  disabled: { fill: ring, stroke: booked, glyph: 'hatch' },
  unknown: { fill: lightColors.inputFill, stroke: booked, glyph: 'question' },
  selected: { fill: selected, stroke: ring, glyph: 'check' },
  preview: { fill: lightColors.infoTint, stroke: mine, glyph: 'plus' },
  heat1: { fill: '#F1F9F1', stroke: HEAT_OUTLINE },
  heat2: { fill: '#BDE6C0', stroke: HEAT_OUTLINE },
  heat3: { fill: lightColors.primary, stroke: HEAT_OUTLINE },
  heat4: { fill: '#258A3C', stroke: HEAT_OUTLINE },
  heat5: { fill: HEAT_OUTLINE, stroke: HEAT_OUTLINE },
};

/** A pin's stroke width and the radius of its disc, as fractions of its diameter. */
export const PIN_STROKE_RATIO = 0.065;
export const PIN_RADIUS_RATIO = (1 - PIN_STROKE_RATIO) / 2;
