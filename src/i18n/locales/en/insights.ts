import type { ErrorTranslations } from '../../error-translations';

export const insights = {
  title: 'Insights',
  percentage: '{{value}}%',
  percentageRange: '{{from}}–{{to}}%',
  noRate: '–',
  openDayCount_one: '{{count}} open day',
  openDayCount_other: '{{count}} open days',
  scope: {
    title: 'Location or floor',
    all: 'All locations',
  },
  dates: {
    title: 'Dates',
    presets: {
      today: 'Today so far',
      week: 'Last 7 days',
      fourWeeks: 'Last 4 weeks',
      twelveWeeks: 'Last 12 weeks',
      year: 'Last 12 months',
    },
    custom: 'Custom dates',
    startDate: 'From',
    endDate: 'To',
    hint: 'Up to a year at a time.',
    apply: 'Show these dates',
  },
  noDesksTitle: 'No desks were open',
  noDesksDescription: 'The office was closed on these dates, or had no desks yet. Try other dates.',
  noBookingsTitle: 'No bookings on these dates',
  noBookingsDescription: 'Figures appear once people book desks. Try other dates or another floor.',
  explain: 'About “{{title}}”',
  gotIt: 'Got it',
  metrics: {
    booked: {
      title: 'Booked',
      calculation: '{{bookedDeskDays, number}} of {{availableDeskDays, number}} desk-days',
      explanation:
        'A desk-day is one desk on one open day. It counts as booked if it had a booking that wasn’t cancelled, however short.',
    },
    occupied: {
      title: 'Occupied',
      calculation: '{{occupiedDeskDays, number}} of {{availableDeskDays, number}} desk-days',
      explanation:
        'A desk-day is one desk on one open day. It counts as occupied if someone checked in. Two people on the same day count once.',
    },
    noShow: {
      title: 'No-shows',
      calculation: 'No-shows: {{noShowCount, number}} · Check-ins: {{checkInCount, number}}',
      explanation:
        'The share of bookings where nobody checked in on time. Cancelled bookings don’t count, nor do those still waiting for check-in.',
    },
    weekdays: {
      title: 'Occupancy by weekday',
      calculation: 'Across $t(insights.openDayCount, {"count": {{openDayCount}} })',
      explanation:
        'The share of desks that someone checked in to, on each day of the week. Days when the office was closed are left out.',
    },
    desks: {
      title: 'Desk use',
      calculation: 'Across $t(common.deskCount, {"count": {{deskCount}} })',
      explanation:
        'The share of a desk’s open days on which someone checked in. A new desk counts from the day it was added. “Least used” leaves out disabled desks.',
    },
  },
  ranking: {
    mostUsedDesks: 'Most used',
    leastUsedDesks: 'Least used',
  },
  heatMap: {
    title: 'Heat map',
    description: 'Desk use on the plan',
    hint: 'Tap a desk to see its figure',
    deskDays_one: 'Used on {{occupiedDayCount}} of {{count}} open day',
    deskDays_other: 'Used on {{occupiedDayCount}} of {{count}} open days',
  },
  export: {
    title: 'Export bookings',
    description:
      'A spreadsheet with each booking’s location, floor, desk, date, hours and status. It names nobody.',
    confirm: 'Share CSV file',
  },
} as const;

export const insightsErrors = {
  dateRangeReversed: 'The “To” date can’t be before the “From” date.',
  dateRangeTooLong: 'Choose dates no more than a year apart.',
} as const satisfies ErrorTranslations;
