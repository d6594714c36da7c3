import { AMENITIES } from '../../src/constants/amenities';
import type { Schema } from '../../src/types/api';
import { convertToWallClock } from '../../src/utils/calendar-dates';
import { getAspectRatio } from '../../src/utils/plan-geometry';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  SLOT_MINUTES,
} from '../../src/utils/times-of-day';
import { getDeskPlacement, listOverlappingBookings, requireFloor } from './fake-bookings';
import type { FakeDesk, FakeState } from './fake-state';

/** Offers a desk only if it is free from the next slot until closing. */
export function buildScanOffer(state: FakeState, scannedDesk: FakeDesk): Schema<'ScanOffer'> {
  const { date, time } = convertToWallClock(Date.now(), state.settings.timezone);
  const nextSlotIndex = Math.floor(convertTimeToMinutes(time) / SLOT_MINUTES) + 1;
  const slot = {
    date,
    start: convertMinutesToTime(nextSlotIndex * SLOT_MINUTES),
    end: state.settings.closeTime,
  };
  const emptyOffer = {
    ...getDeskPlacement(state, scannedDesk),
    offer: null,
    refusal: null,
    nearestOffer: null,
  };
  if (time >= slot.end || slot.start >= slot.end) {
    return { ...emptyOffer, refusal: 'outsideBookingHours' };
  }

  const bookedDeskIds = listOverlappingBookings(state, slot).map(({ deskId }) => deskId);
  const aspectRatio = getAspectRatio(requireFloor(state, scannedDesk.floorId));
  const getDistance = ({ x, y }: FakeDesk): number =>
    Math.hypot((x - scannedDesk.x) * aspectRatio, y - scannedDesk.y);
  const [desk] = state.desks
    .filter(
      ({ id, floorId, enabled }) =>
        floorId === scannedDesk.floorId && enabled && !bookedDeskIds.includes(id),
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  const amenities = AMENITIES.filter(amenity => desk?.amenities.includes(amenity));
  const offer = desk ? { ...slot, desk: { ...desk, amenities } } : null;
  return desk === scannedDesk
    ? { ...emptyOffer, offer }
    : { ...emptyOffer, refusal: 'deskAlreadyBooked', nearestOffer: offer };
}
