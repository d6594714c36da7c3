import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Cable from 'lucide-react-native/icons/cable';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Monitor from 'lucide-react-native/icons/monitor';
import Sun from 'lucide-react-native/icons/sun';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { Schema } from '../types/api';

/** In display order. An amenity's label is `t('floorPlan.amenities.<amenity>')`. */
export const AMENITIES: Schema<'Amenity'>[] = [
  'window',
  'quietZone',
  'standingDesk',
  'monitor',
  'dualMonitor',
  'dockingStation',
  'accessible',
];

export const AMENITY_ICONS: Record<Schema<'Amenity'>, LucideIcon> = {
  window: Sun,
  quietZone: VolumeOff,
  standingDesk: ArrowUpDown,
  monitor: Monitor,
  dualMonitor: Columns2,
  dockingStation: Cable,
  accessible: Accessibility,
};
