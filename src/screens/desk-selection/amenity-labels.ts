import { AMENITIES } from '../../constants/amenities';
import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';

export function listAmenityLabels(amenities: Schema<'Amenity'>[]): string[] {
  return AMENITIES.filter(amenity => amenities.includes(amenity)).map(amenity =>
    t(`floorPlan.amenities.${amenity}`),
  );
}
