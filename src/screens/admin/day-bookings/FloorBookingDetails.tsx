import Armchair from 'lucide-react-native/icons/armchair';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { BookingStatusBadge } from '../../../components/feedback/BookingStatusBadge';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useCheckInAsAdmin } from '../../../hooks/useFloorBookings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerClock } from '../../../hooks/useServerClock';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import { getCheckInPhase } from '../../../utils/check-in-phase';
import { formatDate } from '../../../utils/date-formats';
import { PersonSummary } from '../PersonSummary';
import { getOwnerName } from './owner-name';

interface FloorBookingDetailsProps {
  booking: Schema<'FloorBooking'>;
  onCheckedIn(): void;
  onPressCancel(): void;
}

export function FloorBookingDetails({
  booking,
  onCheckedIn,
  onPressCancel,
}: FloorBookingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatInstant, formatTimeRange } = useTimeFormats();
  const phase = getCheckInPhase(booking, useServerClock());
  const checkIn = useCheckInAsAdmin(booking.id);
  const name = getOwnerName(booking);
  const isCancellable = phase !== 'checkedIn' && phase !== 'inactive';

  function reportCheckIn(): void {
    showToast('success', t('adminOffice.dayBookings.checkedIn', { name }));
    onCheckedIn();
  }

  return (
    <>
      <PersonSummary
        name={name}
        detail={booking.userEmail}
        badge={<BookingStatusBadge status={booking.status} />}
      />
      <ListGroup>
        <ListRow
          icon={Armchair}
          title={t('common.deskName', { label: booking.deskLabel })}
          value={booking.floorName}
        />
        <ListRow
          icon={CalendarCheck}
          title={formatDate(booking.date, 'short')}
          value={formatTimeRange(booking)}
        />
        {phase === 'notYetOpen' && (
          <ListRow
            icon={Clock}
            title={t('adminOffice.dayBookings.checkInOpens')}
            value={formatInstant(booking.checkInOpensAt)}
          />
        )}
      </ListGroup>
      {phase === 'open' && (
        <Button
          icon={Check}
          label={t('adminOffice.dayBookings.checkIn')}
          isDisabled={!isOnline}
          isLoading={checkIn.isPending}
          onPress={() => checkIn.mutate(undefined, { onSuccess: reportCheckIn })}
        />
      )}
      {isCancellable && (
        <Button
          variant="danger"
          label={t('adminOffice.dayBookings.cancel')}
          isDisabled={!isOnline}
          onPress={onPressCancel}
        />
      )}
    </>
  );
}
