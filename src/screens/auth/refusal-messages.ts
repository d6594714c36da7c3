import { t } from '../../i18n/i18n';
import { getErrorMessage } from '../../services/http/error-messages';
import type { ApiError } from '../../services/http/http-errors';
import { showToast } from '../../services/toast/toast';
import { SECONDS_PER_MINUTE } from '../../utils/countdowns';

function formatRateLimitMessage(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? t('account.rateLimit.seconds', { count: seconds })
    : t('account.rateLimit.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
}

/** Like `getErrorMessage`, with the time to wait or the attempts left if the server gave them. */
export function getRefusalMessage(error: ApiError): string {
  const { retryAfterSeconds, attemptsLeft } = error.body;
  if (retryAfterSeconds) {
    return formatRateLimitMessage(retryAfterSeconds);
  }
  if (attemptsLeft) {
    return t('account.smsCode.wrongCode', { count: attemptsLeft });
  }
  return getErrorMessage(error);
}

export function showRefusalToast(error: ApiError): void {
  showToast('error', getRefusalMessage(error));
}
