import type { ErrorTranslations } from '../../error-translations';

export const checkIn = {} as const;

export const checkInErrors = {} as const satisfies ErrorTranslations;
