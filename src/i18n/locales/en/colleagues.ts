import type { ErrorTranslations } from '../../error-translations';

export const colleagues = {} as const;

export const colleaguesErrors = {} as const satisfies ErrorTranslations;
