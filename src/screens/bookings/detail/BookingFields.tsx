import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';

interface BookingFieldsProps {
  booking: Schema<'Booking'>;
  today: string;
}

export function BookingFields({ booking, today }: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatTimeRange } = useTimeFormats();
  const { date, checkedInAt, releasedAt } = booking;
  const dateText =
    date === today
      ? t('bookings.detail.today', { date: formatDate(date, 'dayMonth') })
      : formatDate(date, 'long');

  return (
    <ListGroup>
      <ListRow icon={CalendarCheck} title={dateText} />
      <ListRow icon={Clock} title={formatTimeRange(booking)} />
      <ListRow
        icon={MapPin}
        title={`${booking.locationName}, ${booking.floorName}`}
        subtitle={booking.city}
      />
      {checkedInAt !== null && (
        <ListRow
          icon={ScanLine}
          title={t('bookings.detail.checkedInAt', { time: formatInstant(checkedInAt) })}
        />
      )}
      {releasedAt !== null && (
        <ListRow
          icon={LogOut}
          title={t('bookings.detail.releasedAt', { time: formatInstant(releasedAt) })}
        />
      )}
    </ListGroup>
  );
}
