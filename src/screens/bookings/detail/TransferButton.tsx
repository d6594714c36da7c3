import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUpcomingBookings } from '../../../hooks/useOwnBookings';
import type { Schema } from '../../../types/api';

interface TransferButtonProps {
  booking: Schema<'Booking'>;
  style: StyleProp<ViewStyle>;
}

/** Renders only for one of several desks that were booked together for the same day. */
export function TransferButton({ booking, style }: TransferButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTeamBooking = useUpcomingBookings()?.some(
    ({ id, groupId, date }) =>
      id !== booking.id && groupId === booking.groupId && date === booking.date,
  );

  if (!isTeamBooking || booking.status !== 'booked') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon={UsersRound}
      label={t('bookings.transfer.action')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('BookingTransfer', { bookingId: booking.id })}
      style={style}
    />
  );
}
