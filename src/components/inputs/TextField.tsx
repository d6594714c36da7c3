import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors, useThemeName } from '../../themes/theme';
import { MAX_FONT_SCALE, textStyles } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../typography/Typography';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  icon: LucideIcon;
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon: Icon,
  isLabelHidden = false,
  hint,
  errorMessage,
  trailing,
  secureTextEntry = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Typography variant="label">{label}</Typography>}
      <View
        style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        <Icon size={sizes.icon} color={colors.textMuted} />
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={secureTextEntry && !isRevealed}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="textMuted"
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.inputFill,
    borderRadius: radius.input,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
}));
