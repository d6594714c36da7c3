import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { MAX_FONT_SCALE, textStyles } from '../../themes/typography';
import type { DateTimePickerProps } from '../platform';
import { buildPickerOptions } from './picker-options';

/** Android's picker is only a dialog, so this button shows the value and opens it. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-valuetext={props.formattedValue}
      onPress={() =>
        DateTimePickerAndroid.open({ ...buildPickerOptions(props), is24Hour: uses24HourClock() })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {props.formattedValue}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.inputFill,
  },
  pressed: { backgroundColor: colors.border },
  value: { ...textStyles.label, color: colors.text },
}));
