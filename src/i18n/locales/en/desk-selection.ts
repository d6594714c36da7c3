import type { ErrorTranslations } from '../../error-translations';

export const deskSelection = {} as const;

export const deskSelectionErrors = {} as const satisfies ErrorTranslations;
