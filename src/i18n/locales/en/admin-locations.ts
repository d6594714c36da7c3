import type { ErrorTranslations } from '../../error-translations';

export const adminLocations = {} as const;

export const adminLocationsErrors = {} as const satisfies ErrorTranslations;
