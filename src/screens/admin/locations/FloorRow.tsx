import type { ReactElement } from 'react';
import { PlanThumbnail } from '../../../components/floor-plan/PlanThumbnail';
import { ListRow } from '../../../components/lists/ListRow';
import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';

interface FloorRowProps {
  floor: Schema<'AdminFloor'>;
  onPress(): void;
}

export function FloorRow({ floor, onPress }: FloorRowProps): ReactElement {
  return (
    <ListRow
      title={floor.name}
      titleVariant="bodyStrong"
      subtitle={describeFloor(floor)}
      leading={<PlanThumbnail url={floor.planThumbnailUrl} />}
      hasChevron
      onPress={onPress}
    />
  );
}

function describeFloor(floor: Schema<'AdminFloor'>): string {
  if (floor.deskCount === 0) {
    return t(floor.planImageUrl ? 'adminLocations.floor.noDesks' : 'adminLocations.floor.noPlan');
  }
  const desks = t('common.deskCount', { count: floor.deskCount });
  if (floor.disabledDeskCount === 0) {
    return desks;
  }
  return t('adminLocations.floor.withDisabled', { desks, disabledCount: floor.disabledDeskCount });
}
