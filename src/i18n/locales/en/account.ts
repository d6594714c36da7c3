import type { ErrorTranslations } from '../../error-translations';

export const account = {
  email: 'Work email',
  password: 'Password',
  signIn: {
    tagline: 'Your desk, ready when you are.',
    submit: 'Sign in',
  },
  validation: {
    emailRequired: 'Enter your work email.',
    emailInvalid: 'That doesn’t look like an email address.',
    passwordRequired: 'Enter your password.',
  },
} as const;

export const accountErrors = {} as const satisfies ErrorTranslations;
