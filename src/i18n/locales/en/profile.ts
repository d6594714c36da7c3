import type { ErrorTranslations } from '../../error-translations';

export const profile = {} as const;

export const profileErrors = {} as const satisfies ErrorTranslations;
