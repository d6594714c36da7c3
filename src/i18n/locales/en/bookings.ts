import type { ErrorTranslations } from '../../error-translations';

export const bookings = {} as const;

export const bookingsErrors = {} as const satisfies ErrorTranslations;
