import Clock from 'lucide-react-native/icons/clock';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBookScannedDesk } from '../../hooks/useScanRequests';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { usePlatform } from '../../platform/platform-context';
import { getErrorMessage } from '../../services/http/error-messages';
import { showToast } from '../../services/toast/toast';
import type { Schema } from '../../types/api';
import { listAmenityLabels } from '../desk-selection/amenity-labels';

interface FreeDeskOfferProps {
  qrToken: string;
  offer: Schema<'DeskOffer'>;
  onBooked(booking: Schema<'Booking'>): void;
  onRefusal(): void;
}

export function FreeDeskOffer({
  qrToken,
  offer,
  onBooked,
  onRefusal,
}: FreeDeskOfferProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bookDesk = useBookScannedDesk();
  const { formatTimeRange } = useTimeFormats();
  // One id for the offer, so that a second attempt after a lost reply finds the same booking.
  const [groupId] = useState(usePlatform().createUuid);
  const amenityLabels = listAmenityLabels(offer.desk.amenities);

  function handleRefusal(error: Error): void {
    showToast('error', getErrorMessage(error));
    onRefusal();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t('checkIn.offer.today', { timeRange: formatTimeRange(offer) })}
        />
        {amenityLabels.length > 0 && <ListRow icon={Monitor} title={amenityLabels.join(' · ')} />}
      </ListGroup>
      <Button
        label={t('checkIn.offer.book')}
        isDisabled={!isOnline}
        isLoading={bookDesk.isPending}
        onPress={() =>
          bookDesk.mutate({ qrToken, groupId }, { onSuccess: onBooked, onRefusal: handleRefusal })
        }
      />
    </>
  );
}
