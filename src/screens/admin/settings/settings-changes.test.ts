import { listSettingsWarnings } from './settings-changes';

it('has no warning for changes that affect only new bookings', () => {
  expect(
    listSettingsWarnings({ openTime: '07:00', bookableWeekdays: [1], horizonDays: 7 }),
  ).toEqual([]);
});

it.each([{ checkInBeforeMin: 0 }, { checkInAfterMin: 10 }])(
  'warns about the check-in window for %j',
  changes => {
    expect(listSettingsWarnings(changes)).toMatchObject([{ message: 'New check-in window' }]);
  },
);

it('says what a retention period erases', () => {
  const [warning] = listSettingsWarnings({ retentionDays: 90 });

  expect(warning.detail).toContain('Bookings older than 90 days lose who booked them');
});

it('has no warning for turning retention off', () => {
  expect(listSettingsWarnings({ retentionDays: null })).toEqual([]);
});
