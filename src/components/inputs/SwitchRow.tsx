import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from '../lists/ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A list row whose whole width toggles its switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      disabled={rowProps.isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}
