import type { ErrorTranslations } from '../../error-translations';

export const adminOffice = {} as const;

export const adminOfficeErrors = {} as const satisfies ErrorTranslations;
