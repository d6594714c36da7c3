import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components/buttons/Touchable';
import { sizes } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';
import { ActionBanner } from './ActionBanner';

interface OwnBookingBannerProps {
  booking: Schema<'Booking'>;
}

export function OwnBookingBanner({ booking }: OwnBookingBannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <ActionBanner
        tone="info"
        icon={CalendarCheck}
        title={t('deskSelection.suggestion.ownTitle', { label: booking.deskLabel })}
        detail={[formatDate(booking.date, 'short'), booking.city, booking.floorName].join(' · ')}
      >
        <ChevronRight size={sizes.icon} color={colors.info} />
      </ActionBanner>
    </Touchable>
  );
}
