import { useState } from 'react';
import { useUpcomingBookings } from '../../hooks/useOwnBookings';
import { useSubmitCheckIn } from '../../hooks/useScanRequests';
import { useServerClock } from '../../hooks/useServerClock';
import { usePlatform } from '../../platform/platform-context';
import type { Schema } from '../../types/api';
import { getCheckInPhase } from '../../utils/check-in-phase';

type Booking = Schema<'Booking'>;

export interface ScanRefusal {
  code: Schema<'ErrorCode'>;
  qrToken: string;
  booking?: Booking | null;
}

export interface DeskScan {
  /** The booking whose desk the user is expected to scan. */
  expectedBooking: Booking | undefined;
  checkedInBooking: Booking | null;
  refusal: ScanRefusal | null;
  /** The code of the desk that is offered for booking. */
  offeredQrToken: string | null;
  isPending: boolean;
  submitCode(qrToken: string): void;
  setOfferedQrToken(qrToken: string | null): void;
  completeCheckIn(booking: Booking): void;
}

/** The state of a check-in, shared by the camera and manual entry. */
export function useDeskScan(bookingId?: string): DeskScan {
  const { haptics } = usePlatform();
  const now = useServerClock();
  const checkIn = useSubmitCheckIn(bookingId);
  const [checkedInBooking, setCheckedInBooking] = useState<Booking | null>(null);
  const [refusal, setRefusal] = useState<ScanRefusal | null>(null);
  const [offeredQrToken, setOfferedQrToken] = useState<string | null>(null);
  const expectedBooking = useUpcomingBookings()?.find(booking =>
    bookingId === undefined ? getCheckInPhase(booking, now) === 'open' : booking.id === bookingId,
  );

  function completeCheckIn(booking: Booking): void {
    haptics.playSuccess();
    setOfferedQrToken(null);
    setCheckedInBooking(booking);
  }

  function showRefusal(newRefusal: ScanRefusal): void {
    setRefusal(newRefusal);
    if (newRefusal.code === 'noBooking') {
      haptics.playSelection();
      setOfferedQrToken(newRefusal.qrToken);
    } else {
      haptics.playError();
    }
  }

  function submitCode(qrToken: string): void {
    setRefusal(null);
    checkIn.mutate(qrToken, {
      onSuccess({ booking, refusal: code }) {
        if (code) {
          showRefusal({ code, qrToken, booking });
        } else if (booking) {
          completeCheckIn(booking);
        }
      },
      onRefusal(error) {
        // A QR code that is empty or holds binary data fails the request's validation.
        const code = error.code === 'validationFailed' ? 'unknownDeskCode' : error.code;
        showRefusal({ code, qrToken, booking: expectedBooking });
      },
    });
  }

  return {
    expectedBooking,
    checkedInBooking,
    refusal,
    offeredQrToken,
    isPending: checkIn.isPending,
    submitCode,
    setOfferedQrToken,
    completeCheckIn,
  };
}
