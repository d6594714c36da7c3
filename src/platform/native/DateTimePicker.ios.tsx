import SystemPicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useColors, useThemeName } from '../../themes/theme';
import type { DateTimePickerProps } from '../platform';
import { buildPickerOptions } from './picker-options';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();

  return (
    <SystemPicker
      {...buildPickerOptions(props)}
      display="compact"
      themeVariant={themeName}
      accentColor={colors.primaryText}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}
