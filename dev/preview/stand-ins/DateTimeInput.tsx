import { useState, type ChangeEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../src/components/typography/Typography';
import type { DateTimePickerProps } from '../../../src/platform/platform';
import { radius, sizes, spacing } from '../../../src/themes/dimensions';
import { createThemedStyles, useThemeName } from '../../../src/themes/theme';

const TIME_STEP_SECONDS = 15 * 60;

export function DateTimeInput({
  mode,
  value,
  formattedValue,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const colorScheme = useThemeName();
  // A system picker reports only valid values, but typing passes through invalid ones.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  // The input is transparent because the browser formats it in its own locale.
  return (
    <View style={styles.control}>
      <Typography variant="label">{formattedValue}</Typography>
      <input
        required
        type={mode}
        aria-label={accessibilityLabel}
        value={invalidValue ?? value}
        min={minimumDate}
        max={maximumDate}
        step={mode === 'time' ? TIME_STEP_SECONDS : undefined}
        onChange={handleChange}
        onBlur={() => setInvalidValue(null)}
        onClick={event => event.currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          opacity: 0,
          cursor: 'pointer',
          colorScheme,
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    justifyContent: 'center',
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.border,
  },
}));
