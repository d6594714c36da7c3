import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors, useThemeName } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '../../themes/typography';

const CODE_LENGTH = 6;

interface SmsCodeInputProps {
  ref: Ref<OtpInputRef>;
  isDisabled: boolean;
  onFilled(code: string): void;
}

/** Six cells over one hidden input, on which the library sets each platform's SMS autofill hint. */
export function SmsCodeInput({ ref, isDisabled, onFilled }: SmsCodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();

  return (
    <OtpInput
      ref={ref}
      type="numeric"
      numberOfDigits={CODE_LENGTH}
      disabled={isDisabled}
      focusColor={colors.primary}
      hideStick
      onFilled={onFilled}
      textInputProps={{
        'aria-label': t('account.smsCode.inputLabel'),
        keyboardAppearance: themeName,
      }}
      textProps={{ maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        disabledPinCodeContainerStyle: styles.disabledCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.inputFill,
    borderRadius: radius.input,
    backgroundColor: colors.inputFill,
  },
  disabledCell: { opacity: 0.5 },
  digit: { ...textStyles.title, color: colors.text },
}));
