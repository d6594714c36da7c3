import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Sheet } from '../../components/sheets/Sheet';
import { useScanOffer } from '../../hooks/useScanRequests';
import { spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import type { Schema } from '../../types/api';
import { FreeDeskOffer } from './FreeDeskOffer';
import { UnavailableDesk } from './UnavailableDesk';

interface ScanOfferSheetProps {
  /** `null` closes the sheet. */
  qrToken: string | null;
  onBooked(booking: Schema<'Booking'>): void;
  onClose(): void;
}

export function ScanOfferSheet({ qrToken, onBooked, onClose }: ScanOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useScanOffer(qrToken);
  const scanOffer = query.data;

  function renderContent(): ReactElement {
    if (qrToken === null || !scanOffer) {
      const spinner = (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primaryText}
          style={styles.spinner}
        />
      );
      return <QueryFallback query={query} skeleton={spinner} />;
    }
    if (!scanOffer.offer) {
      return <UnavailableDesk scanOffer={scanOffer} onClose={onClose} />;
    }
    return (
      <FreeDeskOffer
        qrToken={qrToken}
        offer={scanOffer.offer}
        onBooked={onBooked}
        onRefusal={() => query.refetch()}
      />
    );
  }

  return (
    <Sheet
      isOpen={qrToken !== null}
      title={
        scanOffer && t(`checkIn.offer.${getTitleKey(scanOffer)}`, { label: scanOffer.deskLabel })
      }
      subtitle={scanOffer && `${scanOffer.locationName} · ${scanOffer.floorName}`}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

function getTitleKey({
  refusal,
}: Schema<'ScanOffer'>): 'freeTitle' | 'takenTitle' | 'unavailableTitle' {
  if (refusal === null) {
    return 'freeTitle';
  }
  return refusal === 'deskAlreadyBooked' ? 'takenTitle' : 'unavailableTitle';
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 2 * spacing.xxl },
});
