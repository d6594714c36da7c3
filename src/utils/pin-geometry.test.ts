import { findNearest, getPinDiameter, isTooDenseToTap, measurePinSpacing } from './pin-geometry';

const PLAN = { width: 400, height: 100 };
const ROW = Array.from({ length: 16 }, (_, index) => ({ x: index / 16, y: 0.5 }));

it('finds the nearest point by distance on the plan, not by fractions of its sides', () => {
  const points = [
    { x: 0.1, y: 0 },
    { x: 0, y: 0.3 },
  ];

  expect(findNearest(points, { x: 0, y: 0 }, PLAN)).toEqual({ x: 0, y: 0.3 });
});

it('measures the distance between neighbouring pins', () => {
  expect(measurePinSpacing(ROW, PLAN)).toBe(25);
});

it('ignores one pair of overlapping pins', () => {
  expect(measurePinSpacing([...ROW, ROW[0]], PLAN)).toBe(25);
});

it.each([
  { scale: 1, spacing: 100, diameter: 22 },
  { scale: 5, spacing: 100, diameter: 30 },
  { scale: 1, spacing: 10, diameter: 8.8 },
])(
  'draws pins $spacing apart at $scale× with diameter $diameter',
  ({ scale, spacing, diameter }) => {
    expect(getPinDiameter(scale, spacing)).toBe(diameter);
  },
);

it('leaves room for a label and a gap between pins 45 apart', () => {
  expect(getPinDiameter(3, 15)).toBeCloseTo(26.4);
});

it.each([3, 4.8, 7, 26])('never shrinks pins %d apart while zooming in', spacing => {
  const scales = Array.from({ length: 41 }, (_, index) => 1 + index / 10);

  const shrinkingScales = scales.filter(
    scale => getPinDiameter(scale, spacing) < getPinDiameter(scale - 0.1, spacing),
  );

  expect(shrinkingScales).toEqual([]);
});

it('accepts a tap at 5× however dense the pins are', () => {
  expect(isTooDenseToTap(5, 1)).toBe(false);
});
