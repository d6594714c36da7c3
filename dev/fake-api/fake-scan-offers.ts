import { AMENITIES } from '../../src/constants/amenities';
import type { Schema } from '../../src/types/api';
import { isTooLateToBook } from '../../src/utils/booking-days';
import { convertToWallClock } from '../../src/utils/calendar-dates';
import { findNearest } from '../../src/utils/pin-geometry';
import { getAspectRatio } from '../../src/utils/plan-geometry';
import { getEarliestStartToday } from '../../src/utils/time-windows';
import { getDeskPlacement, listOverlappingBookings, requireFloor } from './fake-bookings';
import type { FakeDesk, FakeState } from './fake-state';

/** Offers a desk only if it is free from the next slot until closing. */
export function buildScanOffer(state: FakeState, scannedDesk: FakeDesk): Schema<'ScanOffer'> {
  const { date, time } = convertToWallClock(Date.now(), state.settings.timezone);
  const slot = {
    date,
    start: getEarliestStartToday(state.settings, time),
    end: state.settings.closeTime,
  };
  const emptyOffer = {
    ...getDeskPlacement(state, scannedDesk),
    offer: null,
    refusal: null,
    nearestOffer: null,
  };
  if (isTooLateToBook(state.settings, time)) {
    return { ...emptyOffer, refusal: 'outsideBookingHours' };
  }

  const bookedDeskIds = listOverlappingBookings(state, slot).map(({ deskId }) => deskId);
  const aspectRatio = getAspectRatio(requireFloor(state, scannedDesk.floorId));
  const freeDesks = state.desks.filter(
    ({ id, floorId, enabled }) =>
      floorId === scannedDesk.floorId && enabled && !bookedDeskIds.includes(id),
  );
  const desk = findNearest(freeDesks, scannedDesk, { width: aspectRatio, height: 1 });
  const amenities = AMENITIES.filter(amenity => desk?.amenities.includes(amenity));
  const offer = desk ? { ...slot, desk: { ...desk, amenities } } : null;
  return desk === scannedDesk
    ? { ...emptyOffer, offer }
    : { ...emptyOffer, refusal: 'deskAlreadyBooked', nearestOffer: offer };
}
