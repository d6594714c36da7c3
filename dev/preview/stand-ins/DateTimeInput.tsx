import { useState, type ChangeEvent, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/platform/platform';
import { radius, sizes, spacing } from '../../../src/themes/dimensions';
import { useColors, useThemeName } from '../../../src/themes/theme';
import { textStyles } from '../../../src/themes/typography';

const TIME_STEP_SECONDS = 15 * 60;

export function DateTimeInput({
  mode,
  value,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useThemeName();
  // A system picker reports only valid values, but typing passes through invalid ones.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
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
      style={{
        height: sizes.touchTarget,
        padding: `0 ${spacing.md}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.input,
        boxSizing: 'border-box',
        background: colors.inputFill,
        color: colors.text,
        colorScheme,
        fontFamily: textStyles.label.fontFamily,
        fontSize: textStyles.label.fontSize,
      }}
    />
  );
}
