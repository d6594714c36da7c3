import { buildDiscShape, buildGlyphShape, buildPinShape, buildPinsPath } from './pin-paths';

const SIZE = { width: 100, height: 100 };

it('builds a disc from two half circles', () => {
  expect(buildDiscShape(5)).toBe('m-5 0a5 5 0 0 1 10 0a5 5 0 0 1 -10 0');
});

it('builds a glyph relative to the centre of its pin', () => {
  expect(buildGlyphShape('plus', 10)).toBe('m-4 0l8 0m-4 -4l0 8');
});

it('returns to the centre between the disc and the glyph', () => {
  expect(buildPinShape(5, 'plus')).toBe(
    'm-5 0a5 5 0 0 1 10 0a5 5 0 0 1 -10 0m5 0m-2 0l4 0m-2 -2l0 4',
  );
});

it('repeats the shape only at the points in view', () => {
  const points = [
    { x: 0.1, y: 0.2 },
    { x: 0.9, y: 0.9 },
  ];

  const path = buildPinsPath(
    points,
    'l1 1',
    { scale: 2, x: 0, y: 0 },
    { plan: SIZE, viewport: SIZE },
  );

  expect(path).toBe('M0 0M20 40l1 1');
});
