import type { ErrorTranslations } from '../../error-translations';

export const floorEditor = {} as const;

export const floorEditorErrors = {} as const satisfies ErrorTranslations;
