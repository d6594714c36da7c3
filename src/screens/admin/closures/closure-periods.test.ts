import { groupClosedDates, movePeriodStart } from './closure-periods';

function buildClosedDate(date: string, reason = 'Repairs') {
  return { id: date, date, reason };
}

describe('groupClosedDates', () => {
  it('merges consecutive dates across a month end', () => {
    expect(
      groupClosedDates([buildClosedDate('2027-02-28'), buildClosedDate('2027-03-01')]),
    ).toEqual([{ startDate: '2027-02-28', endDate: '2027-03-01', reason: 'Repairs' }]);
  });

  it('splits at a gap', () => {
    expect(
      groupClosedDates([buildClosedDate('2027-03-01'), buildClosedDate('2027-03-03')]),
    ).toHaveLength(2);
  });

  it('splits where the reason changes', () => {
    expect(
      groupClosedDates([buildClosedDate('2027-03-01'), buildClosedDate('2027-03-02', 'Strike')]),
    ).toHaveLength(2);
  });
});

describe('movePeriodStart', () => {
  const week = { startDate: '2027-03-08', endDate: '2027-03-12' };

  it('keeps a single day single', () => {
    expect(movePeriodStart({ ...week, endDate: '2027-03-08' }, '2027-03-02').endDate).toBe(
      '2027-03-02',
    );
  });

  it('keeps a valid end', () => {
    expect(movePeriodStart(week, '2027-03-09').endDate).toBe('2027-03-12');
  });

  it('moves an end that the start has passed', () => {
    expect(movePeriodStart(week, '2027-03-15').endDate).toBe('2027-03-15');
  });
});
