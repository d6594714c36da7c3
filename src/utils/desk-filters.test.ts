import { hasAmenities, matchesSearch } from './desk-filters';

it.each(['a01', ' A 01 ', 'a-0', 'zoe'])('finds a desk by %j', search => {
  expect(matchesSearch(['A-01', 'Zoë Hart'], search)).toBe(true);
});

it('treats a search as text, not as a pattern', () => {
  expect(matchesSearch(['A-01'], 'A*')).toBe(false);
});

it('counts two monitors as having a monitor', () => {
  expect(hasAmenities({ amenities: ['dualMonitor'] }, ['monitor'])).toBe(true);
});
