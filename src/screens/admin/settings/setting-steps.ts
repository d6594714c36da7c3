import { t } from '../../../i18n/i18n';

function listSteps({ from, to, by }: { from: number; to: number; by: number }): number[] {
  return Array.from({ length: (to - from) / by + 1 }, (_, index) => from + index * by);
}

const CHECK_IN_STEPS = [...listSteps({ from: 5, to: 30, by: 5 }), 45, 60, 90, 120, 180, 240];

/** Each list starts at the server's minimum and ends at its maximum. */
export const SETTING_STEPS = {
  horizonDays: [...listSteps({ from: 1, to: 30, by: 1 }), 45, 60, 90, 120, 180, 365],
  maxDesksPerBooking: [...listSteps({ from: 1, to: 20, by: 1 }), 25, 30, 40, 50],
  minBookingMinutes: [15, 30, 45, ...listSteps({ from: 60, to: 720, by: 30 })],
  checkInBeforeMin: [0, ...CHECK_IN_STEPS],
  checkInAfterMin: CHECK_IN_STEPS,
  retentionDays: [30, 60, 90, 180, ...listSteps({ from: 365, to: 3650, by: 365 })],
};

export function formatDays(count: number): string {
  return t('common.dayCount', { count });
}

export function formatMinutes(count: number): string {
  return t('adminOffice.settings.minuteCount', { count });
}
