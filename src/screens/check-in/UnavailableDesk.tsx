import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { getErrorCodeMessage } from '../../services/http/error-messages';
import type { Schema } from '../../types/api';
import { DeskOnPlan } from '../bookings/DeskOnPlan';

interface UnavailableDeskProps {
  scanOffer: Schema<'ScanOffer'>;
  onClose(): void;
}

/** Points to the nearest free desk, or says why none can be booked. */
export function UnavailableDesk({ scanOffer, onClose }: UnavailableDeskProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormats();
  const { floorId, nearestOffer, refusal } = scanOffer;

  if (!nearestOffer) {
    const isFloorFull = refusal === 'deskAlreadyBooked';
    return (
      <>
        {refusal && (
          <Notice
            tone="warning"
            message={isFloorFull ? t('checkIn.offer.floorFull') : getErrorCodeMessage(refusal)}
          />
        )}
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  const values = { label: nearestOffer.desk.label, end: formatTime(nearestOffer.end) };

  return (
    <>
      <DeskOnPlan floorId={floorId} pin={{ ...nearestOffer.desk, variant: 'free' }} />
      <Notice
        tone="success"
        icon={MapPin}
        message={t('checkIn.offer.nearestTitle', values)}
        detail={t('checkIn.offer.nearestHint', values)}
      />
      <Button icon={ScanLine} label={t('checkIn.offer.scanNearest', values)} onPress={onClose} />
    </>
  );
}
