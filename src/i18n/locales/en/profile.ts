import type { ErrorTranslations } from '../../error-translations';

export const profile = {
  roles: { employee: 'Employee', admin: 'Administrator' },
  version: 'Pindesk {{version}}',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  passwordChange: {
    title: 'Change password',
    heading: 'Choose a new password',
    description: 'You’ll stay signed in here, and be signed out on your other phones.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    submit: 'Save password',
    success: 'Your password has been changed.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    description: 'Your bookings stay as they are. Check-in reminders stop on this phone.',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    description: 'Here’s what happens to your data.',
    personalData: 'Your name, email and mobile number are erased',
    upcomingBookings: 'Your upcoming bookings are cancelled',
    pastBookings: 'Past bookings become anonymous',
    passwordHint: 'Enter your password to confirm it’s you.',
    submit: 'Delete my account',
    success: 'Your account has been deleted.',
  },
} as const;

export const profileErrors = {
  lastAdmin: 'Pindesk needs at least one administrator. Make someone else an administrator first.',
} as const satisfies ErrorTranslations;
