import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';

interface BookingLink {
  accessibilityLabel: string;
  onPress(): void;
}

/** The props of a control that opens the booking's detail. */
export function useBookingLink(booking: Schema<'Booking'>): BookingLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useTimeFormats();

  return {
    accessibilityLabel: t('bookings.rowLabel', {
      label: booking.deskLabel,
      floor: booking.floorName,
      date: formatDate(booking.date, 'long'),
      timeRange: formatTimeRange(booking),
      status: t(`bookings.statuses.${booking.status}`),
    }),
    onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
  };
}
