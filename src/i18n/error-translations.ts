import type { Schema } from '../types/api';

type ErrorKey = Schema<'ErrorCode'> | `${Schema<'ErrorCode'>}_${'one' | 'other'}`;

export type ErrorTranslations = Partial<Record<ErrorKey, string>>;
