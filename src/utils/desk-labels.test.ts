import { findUnusedLabel, incrementLabel } from './desk-labels';

it.each([
  ['A-06', 'A-07'],
  ['A-09', 'A-10'],
  ['A-99', 'A-100'],
  ['7', '8'],
  ['2.014', '2.015'],
  ['12 North', '13 North'],
  ['Window', 'Window 2'],
  ['90071992547409930001', '90071992547409930002'],
])('follows %s with %s', (label, expectedLabel) => {
  expect(incrementLabel(label)).toBe(expectedLabel);
});

it('skips labels that are used in any case', () => {
  expect(findUnusedLabel('A-01', [{ label: 'A-01' }, { label: 'a-02' }])).toBe('A-03');
});
