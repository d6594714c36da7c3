import type { Schema } from '../types/api';
import type { FloorDesk } from '../types/floor-desk';

const ACCENTS_AND_SEPARATORS = /[\u0300-\u036f\s._–-]/g;

export function hasAmenities(desk: FloorDesk, amenities: Schema<'Amenity'>[]): boolean {
  const hasDualMonitor = desk.amenities.includes('dualMonitor');
  return amenities.every(
    amenity => desk.amenities.includes(amenity) || (amenity === 'monitor' && hasDualMonitor),
  );
}

export function listFreeDesks(
  desks: FloorDesk[],
  amenities: Schema<'Amenity'>[] = [],
): FloorDesk[] {
  return desks.filter(desk => desk.state === 'free' && hasAmenities(desk, amenities));
}

/** Ignores case, accents and separators, so that "a01" finds "A-01". */
export function matchesSearch(texts: string[], search: string): boolean {
  const foldedSearch = foldText(search);
  return texts.some(text => foldText(text).includes(foldedSearch));
}

function foldText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_SEPARATORS, '').toLowerCase();
}

export function hasKnownAvailability(desks: FloorDesk[]): boolean {
  return desks.some(desk => desk.state !== 'unknown');
}

export function isUnavailable({ state }: FloorDesk): boolean {
  return state !== 'free' && state !== 'unknown';
}
