import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';
import type { SelectOption } from '../../../types/select-option';
import { listFloorOptions } from '../floor-options';

type AdminLocation = Schema<'AdminLocation'>;

/** The desks that a report covers: all of them, a location's or a floor's. */
export interface ReportScope extends SelectOption<string> {
  fullName: string;
  filter: { locationId?: string; floorId?: string };
}

export function buildOrganizationScope(): ReportScope {
  const label = t('insights.scope.all');
  return { value: 'all', label, fullName: label, icon: Globe, filter: {} };
}

function buildLocationScope({ id, name, city }: AdminLocation): ReportScope {
  return {
    value: id,
    label: name,
    description: city,
    fullName: name,
    icon: Building,
    filter: { locationId: id },
  };
}

export function listFloorScopes(location: AdminLocation): ReportScope[] {
  return listFloorOptions(location).map(option => ({
    ...option,
    fullName: `${location.name}, ${option.label}`,
    filter: { floorId: option.value },
  }));
}

export function listReportScopes(locations: AdminLocation[]): ReportScope[] {
  const locationScopes = locations.flatMap(location => [
    buildLocationScope(location),
    // A location's only floor would repeat its figures.
    ...(location.floors.length > 1 ? listFloorScopes(location) : []),
  ]);
  return [buildOrganizationScope(), ...locationScopes];
}

export function findFirstFloor(
  locations: AdminLocation[],
  { locationId, floorId }: ReportScope['filter'],
): Schema<'AdminFloor'> | undefined {
  return locations
    .filter(location => locationId === undefined || location.id === locationId)
    .flatMap(location => location.floors)
    .find(floor => floorId === undefined || floor.id === floorId);
}
