import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { DateStrip } from '../../../components/pickers/DateStrip';
import { usePlatform } from '../../../platform/platform-context';
import { datesSelected } from '../../../redux/booking-draft-slice';
import { showToast } from '../../../services/toast/toast';
import { toggleItem } from '../../../utils/toggle-item';
import type { BookingSchedule } from '../useBookingSchedule';

interface DateSelectorProps {
  schedule: BookingSchedule;
}

export const DateSelector = memo(function DateSelector({
  schedule: { days, dates },
}: DateSelectorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = usePlatform();

  function toggleDate(date: string): void {
    const nextDates = toggleItem(dates, date);
    if (nextDates.length === 0) {
      showToast('info', t('deskSelection.lastDate'));
      return;
    }
    haptics.playSelection();
    dispatch(datesSelected(nextDates));
  }

  return <DateStrip role="checkbox" days={days} selectedDates={dates} onPressDate={toggleDate} />;
});
