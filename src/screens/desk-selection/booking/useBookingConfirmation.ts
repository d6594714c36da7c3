import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCreateBookings } from '../../../hooks/useCreateBookings';
import { usePlatform } from '../../../platform/platform-context';
import { bookingSubmitted } from '../../../redux/booking-draft-slice';
import { useClientState } from '../../../redux/store';
import { hideToast, showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import type { FloorDesk } from '../../../types/floor-desk';
import type { TimeRange } from '../../../utils/time-ranges';
import type { BookingSchedule } from '../useBookingSchedule';

interface GroupDraft {
  groupId: string;
  desks: FloorDesk[];
  dates: string[];
  /** Follows the clock until the first attempt sets it, so that a retry sends the same request. */
  timeWindow?: TimeRange;
}

/** A response in which the server refused at least one desk-day. */
export interface IncompleteGroup extends Schema<'BookingGroup'> {
  desks: FloorDesk[];
}

export interface BookingConfirmation {
  pendingGroup?: Required<GroupDraft>;
  incompleteGroup?: IncompleteGroup;
  isSubmitting: boolean;
  open(desks: FloorDesk[]): void;
  submit(): void;
  close(): void;
}

export function useBookingConfirmation(schedule: BookingSchedule): BookingConfirmation {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const platform = usePlatform();
  const { mutate, isPending } = useCreateBookings();
  const incompleteGroupId = useClientState(state => state.bookingDraft.incompleteGroupId);
  const [draft, setDraft] = useState<GroupDraft>();
  const [incompleteGroup, setIncompleteGroup] = useState<IncompleteGroup>();
  const pendingGroup = draft && { timeWindow: schedule.timeWindow, ...draft };

  function open(desks: FloorDesk[]): void {
    const groupId = incompleteGroupId ?? platform.createUuid();
    setDraft({ groupId, desks, dates: schedule.dates });
  }

  function close(): void {
    setDraft(undefined);
    setIncompleteGroup(undefined);
  }

  function showResults(group: Schema<'BookingGroup'>, desks: FloorDesk[]): void {
    close();
    dispatch(bookingSubmitted());
    if (group.results.some(result => result.error)) {
      platform.haptics.playError();
      setIncompleteGroup({ ...group, desks });
      return;
    }
    platform.haptics.playSuccess();
    showToast('success', t('deskSelection.confirmation.success', { count: group.results.length }));
    navigation.navigate('Tabs', { screen: 'MyBookings' });
  }

  function submit(): void {
    if (!pendingGroup) {
      return;
    }
    const { groupId, desks, dates, timeWindow } = pendingGroup;
    setDraft(pendingGroup);
    hideToast();
    mutate(
      { groupId, deskIds: desks.map(desk => desk.id), dates, ...timeWindow },
      { onSuccess: group => showResults(group, desks) },
    );
  }

  return { pendingGroup, incompleteGroup, isSubmitting: isPending, open, submit, close };
}
