import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schema } from '../../../types/api';

const SEGMENT_ICONS = { upcoming: CalendarPlus, past: CalendarClock, cancelled: CalendarX };

interface EmptySegmentProps {
  segment: Schema<'BookingSegment'>;
}

export function EmptySegment({ segment }: EmptySegmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`bookings.empty.${segment}.title`)}
      description={t(`bookings.empty.${segment}.description`)}
      action={
        segment === 'upcoming' && (
          <Button
            label={t('bookings.bookDesk')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Tabs', { screen: 'Book' })}
          />
        )
      }
    />
  );
}
