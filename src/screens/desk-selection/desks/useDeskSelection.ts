import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { usePlatform } from '../../../platform/platform-context';
import { deskToggled } from '../../../redux/booking-draft-slice';
import { useClientState } from '../../../redux/store';
import { hideToast, showToast } from '../../../services/toast/toast';
import type { FloorDesk } from '../../../types/floor-desk';
import { hasOverlap, mergeRanges, type TimeRange } from '../../../utils/time-ranges';

interface DeskSelection {
  /** A desk stays selected when it stops being free. */
  selectedDesks: FloorDesk[];
  /** Toggles a free desk, opens the user's own booking, or says why the desk is not free. */
  pressDesk(deskId: string): void;
}

export function useDeskSelection(desks: FloorDesk[], timeWindow: TimeRange): DeskSelection {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { maxDesksPerBooking } = useSettings();
  const { formatTimeRange } = useTimeFormats();
  const selectedIds = useClientState(state => state.bookingDraft.deskIds);
  const selectedDesks = desks.filter(desk => selectedIds.includes(desk.id));

  function describeRefusal({ label, state, bookedRanges, colleagueNames }: FloorDesk): string {
    if (state === 'free') {
      return t('deskSelection.deskLimit', { count: maxDesksPerBooking });
    }
    if (state === 'disabled' || state === 'unknown') {
      return t(`deskSelection.unavailable.${state}`, { label });
    }
    const conflicts = mergeRanges(bookedRanges.filter(range => hasOverlap(range, timeWindow)));
    const hours = conflicts.map(formatTimeRange).join(', ');
    return colleagueNames.length > 0
      ? t('deskSelection.unavailable.bookedBy', { label, hours, names: colleagueNames.join(', ') })
      : t('deskSelection.unavailable.booked', { label, hours });
  }

  function pressDesk(deskId: string): void {
    const desk = desks.find(({ id }) => id === deskId);
    if (!desk) {
      return;
    }
    const canSelect = desk.state === 'free' && selectedDesks.length < maxDesksPerBooking;
    if (canSelect || selectedIds.includes(deskId)) {
      // Either would cover the tray.
      Keyboard.dismiss();
      hideToast();
      haptics.playSelection();
      dispatch(deskToggled(deskId));
    } else if (desk.bookingId) {
      navigation.navigate('BookingDetail', { bookingId: desk.bookingId });
    } else {
      showToast('info', describeRefusal(desk));
    }
  }

  return { selectedDesks, pressDesk };
}
