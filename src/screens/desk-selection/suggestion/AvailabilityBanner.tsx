import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Skeleton } from '../../../components/feedback/Skeleton';
import type { Availability } from '../../../hooks/useAvailability';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radius } from '../../../themes/dimensions';
import type { FloorDesk } from '../../../types/floor-desk';
import { ActionBanner, BANNER_HEIGHT } from './ActionBanner';
import { NoFreeDeskBanner } from './NoFreeDeskBanner';
import { OwnBookingBanner } from './OwnBookingBanner';
import { SuggestionBanner } from './SuggestionBanner';
import type { SuggestionResult } from './useDeskSuggestion';

interface AvailabilityBannerProps extends SuggestionResult {
  query: Availability['query'];
  isTrayOpen: boolean;
  onBook(desk: FloorDesk): void;
}

/** Offers the suggested desk, or says why there is none. */
export function AvailabilityBanner({
  query,
  suggestion,
  ownBooking,
  isLoading,
  isTrayOpen,
  onBook,
}: AvailabilityBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <ActionBanner
        tone="warning"
        icon={WifiOff}
        title={t('common.offlineTitle')}
        detail={t('deskSelection.suggestion.offlineDetail')}
      >
        <Button size="small" label={t('deskSelection.book')} isDisabled onPress={query.refetch} />
      </ActionBanner>
    );
  }
  if (query.isLoadingError) {
    return (
      <ActionBanner
        tone="danger"
        icon={CloudAlert}
        title={t('deskSelection.suggestion.failedTitle')}
        detail={t('deskSelection.suggestion.failedDetail')}
      >
        <Button variant="link" size="small" label={t('common.retry')} onPress={query.refetch} />
      </ActionBanner>
    );
  }
  if (ownBooking) {
    return <OwnBookingBanner booking={ownBooking} />;
  }
  if (suggestion) {
    return (
      <SuggestionBanner
        suggestion={suggestion}
        isTrayOpen={isTrayOpen}
        onBook={() => onBook(suggestion.desk)}
      />
    );
  }
  if (!query.data || isLoading) {
    return <Skeleton style={styles.skeleton} />;
  }
  return <NoFreeDeskBanner availability={query.data} />;
}

const styles = StyleSheet.create({
  skeleton: { height: BANNER_HEIGHT, borderRadius: radius.card },
});
