import Layers from 'lucide-react-native/icons/layers';
import type { Schema } from '../../types/api';
import type { SelectOption } from '../../types/select-option';

export function listFloorOptions(location: Schema<'AdminLocation'>): SelectOption<string>[] {
  return location.floors.map(({ id, name }) => ({
    value: id,
    label: name,
    description: location.name,
    icon: Layers,
  }));
}
