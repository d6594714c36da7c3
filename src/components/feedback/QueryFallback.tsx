import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkReachability } from '../../services/connectivity/reachability';
import { getErrorMessage } from '../../services/http/error-messages';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './SkeletonList';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): unknown };
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offlineTitle')}
        description={t('common.offlineDescription')}
        action={
          <Button variant="secondary" label={t('common.retry')} onPress={checkReachability} />
        }
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t('common.loadFailedTitle')}
        description={getErrorMessage(query.error)}
        action={<Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />}
      />
    );
  }
  return skeleton;
}
