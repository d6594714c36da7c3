import { suggestDesk } from './desk-suggestions';

const DESKS = ['A', 'B', 'C', 'D'].map((id, index) => ({ id, x: index / 10, y: 0 }));

function getSuggestion({ freeIds = ['A', 'B', 'C', 'D'], ...criteria }) {
  const candidates = DESKS.filter(desk => freeIds.includes(desk.id));
  const suggestion = suggestDesk({
    desks: DESKS,
    candidates,
    aspectRatio: 1,
    favoriteDeskIds: [],
    ...criteria,
  });
  return suggestion && [suggestion.desk.id, suggestion.reason];
}

it('prefers a favourite to the most booked desk', () => {
  expect(getSuggestion({ favoriteDeskIds: ['C'], mostBookedDeskId: 'B' })).toEqual([
    'C',
    'favorite',
  ]);
});

it('suggests the most booked desk when no favourite is free', () => {
  const criteria = { freeIds: ['A', 'B'], favoriteDeskIds: ['C'], mostBookedDeskId: 'B' };

  expect(getSuggestion(criteria)).toEqual(['B', 'mostBooked']);
});

it('suggests the nearest desk when the most booked one is taken', () => {
  expect(getSuggestion({ freeIds: ['A', 'C'], mostBookedDeskId: 'D' })).toEqual([
    'C',
    'nearMostBooked',
  ]);
});

it('suggests the desk nearest to a taken favourite when there is no history', () => {
  expect(getSuggestion({ freeIds: ['A', 'C'], favoriteDeskIds: ['D'] })).toEqual([
    'C',
    'nearFavorite',
  ]);
});

it('puts sitting near a colleague before a favourite', () => {
  const criteria = { freeIds: ['A', 'C'], favoriteDeskIds: ['A'], colleagueDeskId: 'D' };

  expect(getSuggestion(criteria)).toEqual(['C', 'nearColleague']);
});

it('suggests a free desk to a user with no history', () => {
  expect(getSuggestion({ freeIds: ['B'] })).toEqual(['B', 'available']);
});

it('suggests nothing when no desk is free', () => {
  expect(getSuggestion({ freeIds: [], mostBookedDeskId: 'A' })).toBeUndefined();
});
