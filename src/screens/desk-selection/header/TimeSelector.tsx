import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Chip } from '../../../components/buttons/Chip';
import { TimeWindowSheet } from '../../../components/pickers/TimeWindowSheet';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { timeWindowSelected } from '../../../redux/booking-defaults-slice';
import type { TimeRange } from '../../../utils/time-ranges';
import { getPreferredWindow } from '../../../utils/time-windows';
import type { BookingSchedule } from '../useBookingSchedule';

interface TimeSelectorProps {
  schedule: BookingSchedule;
  trailingIcon?: LucideIcon;
}

export function TimeSelector({ schedule, trailingIcon }: TimeSelectorProps): ReactElement {
  const { timeWindow, preferredWindow, limits } = schedule;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openTime, closeTime, timezone } = useSettings();
  const { formatTimeRange } = useTimeFormats();
  const [isOpen, setIsOpen] = useState(false);
  const hours = formatTimeRange(timeWindow);

  function selectWindow(chosenWindow: TimeRange): void {
    setIsOpen(false);
    dispatch(timeWindowSelected(getPreferredWindow(chosenWindow, preferredWindow, limits)));
  }

  return (
    <>
      <Chip
        label={hours}
        accessibilityLabel={t('deskSelection.time.button', { hours })}
        trailingIcon={trailingIcon}
        onPress={() => setIsOpen(true)}
      />
      <TimeWindowSheet
        isOpen={isOpen}
        title={t('deskSelection.time.title')}
        subtitle={t('deskSelection.time.subtitle', {
          hours: formatTimeRange({ start: openTime, end: closeTime }),
          city: getTimezoneCity(timezone),
        })}
        initialWindow={timeWindow}
        limits={limits}
        getSubmitLabel={chosenHours => t('deskSelection.time.submit', { hours: chosenHours })}
        onSubmit={selectWindow}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function getTimezoneCity(timezone: string): string {
  return timezone.replace(/.*\//, '').replaceAll('_', ' ');
}
