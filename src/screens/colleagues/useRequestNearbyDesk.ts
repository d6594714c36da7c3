import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { floorSelected } from '../../redux/booking-defaults-slice';
import { nearbyDeskRequested } from '../../redux/booking-draft-slice';
import type { Schema } from '../../types/api';

/** Opens Book on the colleague's floor and day, where it suggests the nearest free desk. */
export function useRequestNearbyDesk(
  locationId: string,
  date: string,
): (colleague: Schema<'ColleagueWithBookings'>) => void {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return ({ name, bookings: [booking] }) => {
    if (!booking) {
      return;
    }
    dispatch(floorSelected({ locationId, floorId: booking.floorId }));
    dispatch(nearbyDeskRequested({ date, colleague: { name, deskId: booking.deskId } }));
    navigation.navigate('Tabs', { screen: 'Book' }, { pop: true });
  };
}
