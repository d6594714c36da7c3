import type { ErrorTranslations } from '../../error-translations';

export const common = {
  appName: 'Pindesk',
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  dismissHint: 'Closes this sheet',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  notNow: 'Not now',
  retry: 'Retry',
  loading: 'Loading',
  today: 'Today',
  clearSearch: 'Clear search',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  deskName: 'Desk {{label}}',
  deskCount_one: '{{count}} desk',
  deskCount_other: '{{count}} desks',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  offlineBanner: 'Offline — showing saved data',
  offlineTitle: 'You’re offline',
  offlineDescription: 'This will load as soon as you’re connected again.',
  loadFailedTitle: 'We couldn’t load this',
  unexpectedError: 'Something went wrong. Please try again.',
  crashTitle: 'Something went wrong',
  crashDescription: 'Your bookings are safe. Start again to carry on.',
  crashAction: 'Start again',
  showMore: 'Show more',
  stepper: { decrease: 'Decrease {{title}}', increase: 'Increase {{title}}' },
  discard: {
    title: 'Discard your changes?',
    description: 'They haven’t been saved yet.',
    confirm: 'Discard',
    dismiss: 'Keep editing',
  },
} as const;

export const tabs = {
  book: 'Book',
  myBookings: 'My bookings',
  profile: 'Profile',
  admin: 'Admin',
  scan: 'Scan a desk',
} as const;

export const transportErrors = {
  unreachable: 'We couldn’t reach Pindesk.',
  timeout: 'Pindesk took too long to answer.',
  serverFault: 'Pindesk is having trouble right now.',
} as const;

export const commonErrors = {
  invalidCredentials: 'Wrong email or password',
  accountDisabled: 'This account is disabled. Ask your workplace administrator.',
  unauthenticated: 'You’ve been signed out. Please sign in again.',
  forbidden: 'You don’t have access to this.',
  conflict: 'This has just changed. Please try again.',
  notFound: 'This is no longer available.',
  validationFailed: 'Please check what you entered.',
  rateLimited: 'Too many attempts. Please try again later.',
} as const satisfies ErrorTranslations;
