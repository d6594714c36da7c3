import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';

/** Translates the `refusal` code that a scan route returns in a successful response. */
export function getRefusalMessage(code: Schema<'ErrorCode'>): string {
  return t(`errors.${code}`, { defaultValue: t('common.unexpectedError') });
}
