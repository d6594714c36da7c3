import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'inputFill' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  link: { foreground: 'primaryText' },
};

// Larger labels would wrap, and pinned buttons would then hide the content above them.
const MAX_FONT_SCALES = { large: 1.5, small: MAX_COMPACT_FONT_SCALE };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const backgroundColor = background && colors[isDisabled ? 'border' : background];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant === 'link' ? 'link' : size],
        { backgroundColor },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon size={sizes.icon} color={colors[color]} />}
        <Typography
          variant={size === 'large' ? 'bodyStrong' : 'labelStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radius.pill, paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
