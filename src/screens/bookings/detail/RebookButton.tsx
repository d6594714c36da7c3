import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { floorSelected, locationSelected } from '../../../redux/booking-defaults-slice';
import { deskToggled } from '../../../redux/booking-draft-slice';
import type { Schema } from '../../../types/api';

interface RebookButtonProps {
  booking: Schema<'Booking'>;
}

/** Opens Book on the booking's floor, with its desk in the selection tray. */
export function RebookButton({
  booking: { locationId, floorId, deskId },
}: RebookButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function selectDesk(): void {
    dispatch(locationSelected(locationId));
    dispatch(floorSelected({ locationId, floorId }));
    dispatch(deskToggled(deskId));
    navigation.navigate('Tabs', { screen: 'Book' }, { pop: true });
  }

  return (
    <Button
      icon={CalendarPlus}
      label={t('bookings.rebook')}
      isDisabled={!isOnline}
      onPress={selectDesk}
    />
  );
}
