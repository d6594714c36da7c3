import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useBooking } from '../../hooks/useOwnBookings';
import { BookingDetailContent } from './detail/BookingDetailContent';

export function BookingDetailScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { t } = useTranslation();
  const booking = useBooking(route.params.bookingId);

  return (
    <Screen>
      <ScreenHeader title={t('bookings.detail.title')} />
      {booking.data ? (
        <BookingDetailContent booking={booking.data} />
      ) : (
        <QueryFallback query={booking} />
      )}
    </Screen>
  );
}
