import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { TimeWindowSheet } from '../../../components/pickers/TimeWindowSheet';
import { useRescheduleBooking } from '../../../hooks/useBookingChanges';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { getErrorMessage } from '../../../services/http/error-messages';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import type { WallClock } from '../../../utils/calendar-dates';
import type { TimeRange } from '../../../utils/time-ranges';
import { getEarliestStartToday } from '../../../utils/time-windows';

interface RescheduleButtonProps {
  booking: Schema<'Booking'>;
  now: WallClock;
  style: StyleProp<ViewStyle>;
}

export function RescheduleButton({ booking, now, style }: RescheduleButtonProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const isOnline = useIsOnline();
  const { formatTimeRange } = useTimeFormats();
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isCheckedIn = booking.status === 'checkedIn';
  const earliestStart =
    booking.date === now.date ? getEarliestStartToday(settings, now.time) : settings.openTime;

  function closeSheet(): void {
    setIsSheetOpen(false);
    setErrorMessage(undefined);
  }

  function submitTimeRange(timeRange: TimeRange): void {
    rescheduleBooking.mutate(timeRange, {
      onSuccess() {
        closeSheet();
        showToast(
          'success',
          t('bookings.reschedule.success', { timeRange: formatTimeRange(timeRange) }),
        );
      },
      onRefusal(error) {
        const isDeskTaken = error.code === 'deskAlreadyBooked';
        setErrorMessage(isDeskTaken ? t('bookings.reschedule.deskTaken') : getErrorMessage(error));
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Clock}
        label={t('bookings.reschedule.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <TimeWindowSheet
        isOpen={isSheetOpen}
        title={t('bookings.reschedule.action')}
        subtitle={t(`bookings.reschedule.${isCheckedIn ? 'checkedInSubtitle' : 'subtitle'}`)}
        initialWindow={booking}
        limits={{ ...settings, earliestStart }}
        isStartLocked={isCheckedIn}
        isLoading={rescheduleBooking.isPending}
        isDisabled={!isOnline}
        errorMessage={errorMessage}
        getSubmitLabel={timeRange => t('bookings.reschedule.submit', { timeRange })}
        onSubmit={submitTimeRange}
        onClose={closeSheet}
      />
    </>
  );
}
