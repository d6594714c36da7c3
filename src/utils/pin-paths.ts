import {
  convertToViewport,
  isWithinBounds,
  type PlanLayout,
  type PlanTransform,
  type Point,
} from './plan-geometry';

// A shape is SVG path data relative to a pin's centre, so one string serves every pin of a frame.
// Worklets are not hoisted, so each function is defined before its callers.

type Polyline = [x: number, y: number][];

// Each polyline runs clockwise, as the disc does. Otherwise it would cut a hole in the disc's fill.
// prettier-ignore
const UNIT_POLYLINES = {
  bolt: [[[0.1, -0.52], [0, -0.1], [0.36, -0.1], [-0.1, 0.52], [0, 0.1], [-0.36, 0.1], [0.1, -0.52]]],
  check: [[[0.42, -0.26], [-0.12, 0.3], [-0.4, 0.02]]],
  hatch: [
    [[-0.9, 0.02], [0.02, -0.9]], [[-0.77, 0.47], [0.47, -0.77]],
    [[-0.47, 0.77], [0.77, -0.47]], [[-0.02, 0.9], [0.9, -0.02]],
  ],
  plus: [[[-0.4, 0], [0.4, 0]], [[0, -0.4], [0, 0.4]]],
  question: [
    [[-0.27, -0.26], [-0.18, -0.43], [0, -0.5], [0.2, -0.43], [0.27, -0.24], [0.18, -0.07], [0, 0.05], [0, 0.18]],
    [[0, 0.44], [0, 0.48]],
  ],
  star: [[
    [0, -0.56], [0.17, -0.22], [0.54, -0.16], [0.27, 0.1], [0.33, 0.47], [0, 0.29],
    [-0.33, 0.47], [-0.27, 0.1], [-0.54, -0.16], [-0.17, -0.22], [0, -0.56],
  ]],
} satisfies Record<string, Polyline[]>;

export type PinGlyph = keyof typeof UNIT_POLYLINES | 'person';

const EMPTY_PATH = 'M0 0';
const CULLING_MARGIN = 16;

function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

function buildCommand(command: string, x: number, y: number): string {
  'worklet';
  return `${command}${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** A clockwise half circle that ends `width` to the right, or to the left if it is negative. */
function buildHalfCircle(width: number): string {
  'worklet';
  const radius = Math.abs(roundCoordinate(width)) / 2;
  return buildCommand(`a${radius} ${radius} 0 0 1 `, width, 0);
}

export function buildDiscShape(radius: number): string {
  'worklet';
  const diameter = roundCoordinate(2 * radius);
  return buildCommand('m', -radius, 0) + buildHalfCircle(diameter) + buildHalfCircle(-diameter);
}

function buildPersonShape(radius: number): string {
  'worklet';
  const head = buildCommand('m', 0, -0.22 * radius) + buildDiscShape(0.26 * radius);
  const shoulders =
    buildCommand('m', -0.16 * radius, 0.7 * radius) + buildHalfCircle(0.84 * radius);
  return head + shoulders;
}

export function buildGlyphShape(glyph: PinGlyph, radius: number): string {
  'worklet';
  if (glyph === 'person') {
    return buildPersonShape(radius);
  }
  let shape = '';
  let cursor = { x: 0, y: 0 };
  for (const polyline of UNIT_POLYLINES[glyph]) {
    polyline.forEach(([x, y], index) => {
      const command = index === 0 ? 'm' : 'l';
      shape += buildCommand(command, (x - cursor.x) * radius, (y - cursor.y) * radius);
      cursor = { x, y };
    });
  }
  return shape;
}

export function buildPinShape(radius: number, glyph?: PinGlyph): string {
  'worklet';
  const disc = buildDiscShape(radius);
  // The disc ends at its left edge, and a glyph starts at the centre.
  return glyph ? disc + buildCommand('m', radius, 0) + buildGlyphShape(glyph, radius) : disc;
}

/** Builds one path that repeats `shape` at each of the visible `points`. */
export function buildPinsPath(
  points: Point[],
  shape: string,
  transform: PlanTransform,
  { plan, viewport }: Pick<PlanLayout, 'plan' | 'viewport'>,
): string {
  'worklet';
  let path = EMPTY_PATH;
  for (const point of points) {
    const position = convertToViewport(point, transform, plan);
    if (isWithinBounds(position, viewport, CULLING_MARGIN)) {
      path += buildCommand('M', position.x, position.y) + shape;
    }
  }
  return path;
}
