import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import { addBooking } from '../../../../test/builders';
import { buildHistoryItems, buildUpcomingItems, type BookingListItem } from './list-items';

function buildBookings(...dates: string[]) {
  const api = createFakeApi();
  return dates.map(date => addBooking(api, { date }));
}

function describeItems(items: BookingListItem[]) {
  return items.map(item => (item.type === 'header' ? item.title : item.type));
}

it.each([
  ['2027-03-03', ['Today', 'todayCard']],
  ['2027-03-07', ['This week', 'row']],
  ['2027-03-08', ['Next week', 'row']],
  ['2027-03-15', ['March 2027', 'row']],
  ['2027-03-02', []],
])('on Wednesday 3 March, lists a booking on %s as %j', (date, expected) => {
  expect(describeItems(buildUpcomingItems(buildBookings(date), '2027-03-03'))).toEqual(expected);
});

it('gives a week one header', () => {
  const items = buildUpcomingItems(buildBookings('2027-03-04', '2027-03-05'), '2027-03-03');

  expect(describeItems(items)).toEqual(['This week', 'row', 'row']);
});

it('groups the history by month', () => {
  const items = buildHistoryItems(buildBookings('2027-02-02', '2027-02-01', '2026-02-27'));

  expect(describeItems(items)).toEqual(['February 2027', 'row', 'row', 'February 2026', 'row']);
});
