import { AMENITIES } from '../../../constants/amenities';
import { t } from '../../../i18n/i18n';
import type { FloorDesk } from '../../../types/floor-desk';
import { matchesSearch } from '../../../utils/desk-filters';
import { listAmenityLabels } from '../amenity-labels';

/** The desks that match `search` by amenity, colleague or name. */
export function searchDesks(desks: FloorDesk[], search: string): FloorDesk[] {
  if (search === '') {
    return desks;
  }
  // Translating each desk's amenities would dominate a keystroke on a large floor.
  const matchingAmenities = AMENITIES.filter(amenity =>
    matchesSearch(listAmenityLabels([amenity]), search),
  );
  return desks.filter(
    ({ amenities, colleagueNames, label }) =>
      amenities.some(amenity => matchingAmenities.includes(amenity)) ||
      matchesSearch([t('common.deskName', { label }), ...colleagueNames], search),
  );
}
