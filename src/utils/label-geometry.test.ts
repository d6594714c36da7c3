import { getLabelFontSize, getLabelThreshold } from './label-geometry';

it.each([
  { pinSpacing: 26, threshold: 40 },
  { pinSpacing: 7, threshold: 31.5 },
  { pinSpacing: 2, threshold: 23 },
])(
  'labels pins $pinSpacing apart at 1× once they are $threshold apart',
  ({ pinSpacing, threshold }) => {
    expect(getLabelThreshold(pinSpacing)).toBe(threshold);
  },
);

it.each([
  { spacing: 23, fontSize: 8 },
  { spacing: 100, fontSize: 11 },
])('uses font size $fontSize for pins $spacing apart', ({ spacing, fontSize }) => {
  expect(getLabelFontSize(spacing)).toBe(fontSize);
});
