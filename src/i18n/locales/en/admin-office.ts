import type { ErrorTranslations } from '../../error-translations';

const settings = {
  title: 'Settings',
  saved: 'Settings saved',
  invalid: 'Check the settings marked in red.',
  minuteCount: '{{count}} min',
  fields: {
    openTime: 'Opens',
    closeTime: 'Closes',
    horizonDays: 'Book ahead',
    maxDesksPerBooking: 'Desks per booking',
    minBookingMinutes: 'Shortest booking',
    checkInBeforeMin: 'Before the start',
    checkInAfterMin: 'After the start',
  },
  hours: {
    title: 'Booking hours',
    weekdays: 'Bookable days',
    weekdayRequired: 'Choose at least one day.',
  },
  timezone: {
    title: 'Time zone',
    search: 'Search cities and regions',
    noMatch: 'Nothing matches. Try the nearest large city.',
  },
  limits: {
    title: 'Limits',
    hint: 'Hours, days and limits apply to new bookings only.',
  },
  checkIn: {
    title: 'Check-in window',
    hint: 'A desk is freed if nobody has checked in by then.',
  },
  domains: {
    title: 'Allowed email domains',
    add: 'Add domain',
    remove: 'Remove {{domain}}',
    label: 'Email domain',
    placeholder: 'example.com',
    submit: 'Add',
    sheetDescription: 'People at this domain can register.',
    fieldHint: 'Add each subdomain separately.',
    hint: 'Removing a domain keeps its existing accounts.',
    emptyHint: 'Nobody can register until you add a domain.',
    invalid: 'Enter the part after the @, such as example.com.',
    duplicate: 'This domain is already on the list.',
  },
  retention: {
    title: 'Data retention',
    toggle: 'Anonymise old bookings',
    period: 'Older than',
    hint: 'Erases who booked, and keeps the totals for Insights.',
  },
  warnings: {
    title: 'Save these changes?',
    description: 'They also affect existing bookings.',
    confirm: 'Save changes',
    confirmErasure: 'Save and erase',
    timezone: 'New time zone',
    timezoneDetail: 'Every booking keeps its date and clock times, now in {{timezone}}.',
    checkIn: 'New check-in window',
    checkInDetail:
      'It applies to every booking straight away. Anyone already past it becomes a no-show.',
    retention: 'This can’t be undone',
    retentionDetail:
      'Bookings older than {{count}} days lose who booked them and any cancellation note, and leave people’s history. Email records that old are deleted. Totals stay.',
  },
} as const;

const people = {
  title: 'People',
  search: 'Search by name or email',
  filters: { everyone: 'Everyone', admins: 'Admins', disabled: 'Disabled' },
  ownEmail: 'You · {{email}}',
  badges: { admin: 'Admin', pending: 'Unverified', disabled: 'Disabled' },
  pendingNotice: 'They haven’t verified their email and mobile number yet.',
  noMatchTitle: 'Nobody found',
  noMatchDescription: 'Check the spelling, or try part of their email address.',
  noneDisabledTitle: 'No disabled accounts',
  noneDisabledDescription:
    'When someone leaves, find them under Everyone to disable their account.',
  actions: {
    promote: {
      label: 'Make administrator',
      title: 'Make {{name}} an administrator?',
      description: 'They’ll be able to change settings, floors, people and anyone’s bookings.',
      done: '{{name}} is now an administrator',
    },
    demote: {
      label: 'Remove admin access',
      title: 'Remove admin access for {{name}}?',
      description: 'The account keeps its bookings. Only an administrator can give access back.',
      done: '{{name}} is no longer an administrator',
    },
    disable: {
      label: 'Disable account',
      title: 'Disable {{name}}?',
      description:
        'They’ll be signed out everywhere, and their upcoming bookings will be cancelled.',
      done: '{{name}} can no longer sign in',
    },
    enable: {
      label: 'Enable account',
      title: 'Enable {{name}}?',
      description: 'They’ll be able to sign in again. Cancelled bookings don’t come back.',
      done: '{{name}} can sign in again',
    },
  },
} as const;

const closures = {
  title: 'Closures',
  add: 'Add closure',
  emptyTitle: 'No closures planned',
  emptyDescription: 'Add the days when {{location}} is shut, so that nobody books a desk.',
  newTitle: 'New closure',
  reasonPlaceholder: 'Bank holiday',
  reasonHint: 'People see this when they pick a date.',
  startDate: 'First day',
  endDate: 'Last day',
  counting: 'Checking for bookings…',
  countOffline: 'We’ll check for bookings once you’re connected.',
  impact_zero: 'No bookings will be cancelled.',
  impact_one: '{{count}} booking will be cancelled. We’ll email its owner the reason.',
  impact_other: '{{count}} bookings will be cancelled. We’ll email their owners the reason.',
  review: 'Continue',
  confirmTitle: 'Close {{location}}?',
  confirm: 'Confirm closure',
  added_zero: 'Closure added',
  added_one: 'Closure added, {{count}} booking cancelled',
  added_other: 'Closure added, {{count}} bookings cancelled',
  remove: 'Remove {{reason}}, {{dates}}',
  removeTitle: 'Remove this closure?',
  removeDescription: 'People can book {{dates}} again. Cancelled bookings don’t come back.',
  removeConfirm: 'Remove closure',
  removed: 'Closure removed',
} as const;

const dayBookings = {
  title: 'Bookings',
  date: 'Date',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  search: 'Search by name or desk',
  attendance: { expectedCount: 'Expected', checkedInCount: 'Checked in', noShowCount: 'No-shows' },
  anonymous: 'Anonymous',
  noFloorsTitle: 'No floors yet',
  noFloorsDescription: 'Add a location and a floor on the Admin tab to start taking bookings.',
  emptyTitle: 'No bookings',
  emptyDescription: 'Nobody has booked this floor for {{date}}.',
  noMatchDescription: 'No name or desk matches your search on {{date}}.',
  checkIn: 'Check in',
  checkInOpens: 'Check-in opens',
  checkedIn: '{{name}} is checked in',
  cancel: 'Cancel booking',
  cancelTitle: 'Cancel this booking?',
  cancelSubtitle: 'Desk {{label}} · {{date}}',
  keep: 'Keep booking',
  reasonPlaceholder: 'Desk needed for repairs',
  reasonHint: 'We’ll email this to {{name}}.',
  cancelled: 'Booking cancelled',
} as const;

const failedEmails = {
  title: 'Unsent emails',
  none: 'None',
  explanation:
    'We’ve stopped retrying these. The actions behind them still went through. If more appear, ask IT to check the mail server.',
  attemptCount_one: '{{count}} attempt',
  attemptCount_other: '{{count}} attempts',
  emptyTitle: 'No unsent emails',
  emptyDescription: 'An email shows up here if it still can’t be sent after three retries.',
  types: {
    register: 'Registration',
    reset: 'Password reset',
    accountChanged: 'Account change',
    booked: 'Booking confirmation',
    cancelled: 'Cancellation',
    checkedIn: 'Check-in confirmation',
    noShow: 'No-show',
    rescheduled: 'Time change',
    transferred: 'Handover',
  },
} as const;

export const adminOffice = {
  settings,
  people,
  closures,
  dayBookings,
  failedEmails,
  reason: { label: 'Reason', required: 'Enter a reason.' },
} as const;

export const adminOfficeErrors = {
  closeNotAfterOpen: 'Closing time must be after opening time.',
  minBookingExceedsHours: 'The shortest booking must fit within the booking hours.',
  unknownTimezone: 'Pindesk doesn’t know this time zone. Choose a nearby city.',
  closureEndsBeforeStart: 'The last day can’t be before the first.',
  closureOutOfRange: 'Choose dates between today and two years from now.',
  unverifiedUserPromotion: 'They need to verify their email and mobile number first.',
} as const satisfies ErrorTranslations;
