import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';
import { ApiError, TransportError } from './http-errors';

/** Translates an error. The fields of the response body, such as `count`, are interpolated. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = t('common.unexpectedError');
  if (error instanceof ApiError) {
    const count = error.body.count ?? undefined;
    return t(`errors.${error.code}`, { defaultValue, count, replace: error.body });
  }
  if (error instanceof TransportError) {
    return t(`transportErrors.${error.reason}`);
  }
  return defaultValue;
}

/** Translates the code of a refusal that arrives inside a successful response. */
export function getErrorCodeMessage(code: Schema<'ErrorCode'>): string {
  return t(`errors.${code}`, { defaultValue: t('common.unexpectedError') });
}
