import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useBookingTextValues } from '../../../hooks/useBookingTextValues';
import type { Schema } from '../../../types/api';
import type { CheckInPhase } from '../../../utils/check-in-phase';

const PHASE_APPEARANCES = {
  notYetOpen: { tone: 'info', icon: Hourglass },
  open: { tone: 'warning', icon: Hourglass },
  missed: { tone: 'warning', icon: ClockAlert },
  checkedIn: { tone: 'success', icon: CircleCheck },
} as const;

interface BookingNoticeProps {
  booking: Schema<'Booking'>;
  phase: CheckInPhase;
}

export function BookingNotice({ booking, phase }: BookingNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getTextValues = useBookingTextValues();
  const noticePhase = booking.status === 'noShow' ? 'missed' : phase;

  if (booking.cancellationReason !== null) {
    return (
      <Notice
        tone="warning"
        icon={CalendarX}
        message={t(`bookings.cancellationReasons.${booking.cancellationReason}`)}
        detail={booking.cancellationNote ?? undefined}
      />
    );
  }
  if (noticePhase === 'inactive') {
    return null;
  }
  return (
    <Notice
      {...PHASE_APPEARANCES[noticePhase]}
      message={t(`bookings.detail.${noticePhase}`, getTextValues(booking))}
    />
  );
}
