import {
  alignPoint,
  clampTransform,
  computePlanLayout,
  convertToPlan,
  getPanBounds,
  zoomAbout,
} from './plan-geometry';

function buildLayout({ viewport = { width: 400, height: 450 }, bottomInset = 0 } = {}) {
  return computePlanLayout({ viewport, aspectRatio: 1, controlsThickness: 50, bottomInset });
}

const FITTED = { scale: 1, x: 0, y: 50 };

it('fits the plan below the zoom buttons in a tall viewport', () => {
  expect(buildLayout()).toMatchObject({ controlsDirection: 'row', plan: { width: 400 } });
});

it('fits the plan beside the zoom buttons in a wide viewport', () => {
  const layout = buildLayout({ viewport: { width: 300, height: 220 } });

  expect(layout).toMatchObject({ controlsDirection: 'column', plan: { width: 220 } });
});

it('centres a plan that is smaller than its frame', () => {
  const layout = buildLayout({ viewport: { width: 400, height: 650 } });

  expect(clampTransform({ scale: 1, x: -90, y: 0 }, layout)).toEqual({ scale: 1, x: 0, y: 150 });
});

it('stops a zoomed plan at its edges', () => {
  expect(getPanBounds(2, buildLayout())).toEqual({ x: [-400, 0], y: [-350, 50] });
});

it('lets the plan be panned clear of a sheet', () => {
  expect(getPanBounds(1, buildLayout({ bottomInset: 200 })).y).toEqual([-150, 50]);
});

it('keeps the focal point still while zooming', () => {
  const zoom = { position: { x: 100, y: 350 }, factor: 2 };

  expect(zoomAbout(FITTED, zoom, buildLayout())).toEqual({ scale: 2, x: -100, y: -250 });
});

it('keeps the edge of a plan that is smaller than its frame still while zooming', () => {
  const layout = buildLayout({ viewport: { width: 400, height: 650 } });
  const zoom = { position: { x: 0, y: 150 }, factor: 1.25 };

  expect(zoomAbout({ scale: 1, x: 0, y: 150 }, zoom, layout).y).toBe(150);
});

it.each([
  [9, 5],
  [0.2, 1],
])('limits a zoom by %s to %s×', (factor, expectedScale) => {
  expect(zoomAbout(FITTED, { position: { x: 0, y: 50 }, factor }, buildLayout()).scale).toBe(
    expectedScale,
  );
});

it('centres a corner desk only as far as the edges allow', () => {
  const target = { point: { x: 0.01, y: 0.01 }, position: { x: 200, y: 250 }, scale: 3 };

  expect(alignPoint(target, buildLayout())).toEqual({ scale: 3, x: 0, y: 50 });
});

it('converts a position on a plan panned at 5× to its plan point', () => {
  const transform = { scale: 5, x: -400, y: -1300 };

  expect(convertToPlan({ x: 100, y: 200 }, transform, buildLayout().plan)).toEqual({
    x: 0.25,
    y: 0.75,
  });
});
