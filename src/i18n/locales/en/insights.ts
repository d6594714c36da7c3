import type { ErrorTranslations } from '../../error-translations';

export const insights = { title: 'Insights' } as const;

export const insightsErrors = {} as const satisfies ErrorTranslations;
