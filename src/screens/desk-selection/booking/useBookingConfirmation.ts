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
import type { TimeRange } from '../../../utils/times-of-day';
import type { BookingSchedule } from '../useBookingSchedule';

/** Fixed when the Confirm sheet opens, so that every attempt sends the same request. */
export interface PendingGroup {
  groupId: string;
  desks: FloorDesk[];
  dates: string[];
  timeWindow: TimeRange;
}

/** A response in which the server refused at least one desk-day. */
export interface IncompleteGroup extends Schema<'BookingGroup'> {
  desks: FloorDesk[];
}

export interface BookingConfirmation {
  pendingGroup?: PendingGroup;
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
  const [pendingGroup, setPendingGroup] = useState<PendingGroup>();
  const [incompleteGroup, setIncompleteGroup] = useState<IncompleteGroup>();

  function open(desks: FloorDesk[]): void {
    const groupId = incompleteGroupId ?? platform.createUuid();
    setPendingGroup({ groupId, desks, dates: schedule.dates, timeWindow: schedule.timeWindow });
  }

  function close(): void {
    setPendingGroup(undefined);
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
    hideToast();
    mutate(
      { groupId, deskIds: desks.map(desk => desk.id), dates, ...timeWindow },
      { onSuccess: group => showResults(group, desks) },
    );
  }

  return { pendingGroup, incompleteGroup, isSubmitting: isPending, open, submit, close };
}
