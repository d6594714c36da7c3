import type { ErrorTranslations } from '../../error-translations';

export const insights = {} as const;

export const insightsErrors = {} as const satisfies ErrorTranslations;
