import { useDeskPreferences } from '../../../hooks/useDeskPreferences';
import { useFirstBookingPage } from '../../../hooks/useOwnBookings';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useClientState } from '../../../redux/store';
import type { Schema } from '../../../types/api';
import type { FloorDesk } from '../../../types/floor-desk';
import { listFreeDesks } from '../../../utils/desk-filters';
import { suggestDesk, type DeskSuggestion } from '../../../utils/desk-suggestions';
import { getAspectRatio } from '../../../utils/plan-geometry';
import { hasOverlap } from '../../../utils/time-ranges';
import type { BookingCriteria } from '../useBookingSchedule';

export interface SuggestionResult {
  suggestion?: DeskSuggestion;
  /** The user's booking in the selected hours, beside which a new one would be refused. */
  ownBooking?: Schema<'Booking'>;
  isLoading?: boolean;
}

export function useDeskSuggestion(
  desks: FloorDesk[],
  { floor, dates, timeWindow }: BookingCriteria,
): SuggestionResult {
  const { data: preferences, isLoading } = useDeskPreferences();
  const { amenities, nearbyColleague, incompleteGroupId } = useClientState(
    state => state.bookingDraft,
  );
  const upcomingPage = useFirstBookingPage('upcoming');
  useRefetchOnFocus(upcomingPage.refetch);

  const ownBooking = upcomingPage.data?.items.find(
    booking =>
      dates.includes(booking.date) &&
      hasOverlap(booking, timeWindow) &&
      booking.groupId !== incompleteGroupId,
  );

  if (ownBooking || isLoading) {
    return { ownBooking, isLoading };
  }
  const suggestion = suggestDesk({
    desks,
    candidates: listFreeDesks(desks, amenities),
    aspectRatio: getAspectRatio(floor),
    favoriteDeskIds: preferences?.favoriteDeskIds ?? [],
    mostBookedDeskId: preferences?.mostBookedDesks.find(desk => desk.floorId === floor.id)?.deskId,
    colleagueDeskId: nearbyColleague?.deskId,
  });
  return { suggestion };
}
