import { formatRate, getHeatVariant } from './rates';

it('formats a rate as a whole percentage', () => {
  expect(formatRate(2 / 3)).toBe('67%');
});

it('formats a rate without a denominator as a dash', () => {
  expect(formatRate(null)).toBe('–');
});

it.each([
  [0, 'heat1'],
  [0.204, 'heat1'],
  [0.206, 'heat2'],
  [0.6, 'heat3'],
  [0.8, 'heat4'],
  [1, 'heat5'],
])('colours the rate %d as %s', (rate, expectedVariant) => {
  expect(getHeatVariant(rate)).toBe(expectedVariant);
});
