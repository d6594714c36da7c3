import { t } from '../../i18n/i18n';
import { getErrorMessage } from '../http/error-messages';
import { showToast } from './toast';

export function showRetryToast(error: unknown, onRetry: () => void): void {
  showToast('error', getErrorMessage(error), { label: t('common.retry'), onPress: onRetry });
}
