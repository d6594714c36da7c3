import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  leadingIcon,
  trailingIcon,
  isSelected = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'background' : 'text';

  const renderIcon = (Icon: LucideIcon): ReactElement => (
    <View>
      <Icon size={sizes.iconSmall} color={colors[color]} />
    </View>
  );

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {leadingIcon && renderIcon(leadingIcon)}
      <Typography
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && renderIcon(trailingIcon)}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inputFill,
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
