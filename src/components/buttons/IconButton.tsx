import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { radius, sizes } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'active';
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconColor = useColors()[variant === 'active' ? 'onPrimary' : color];
  const iconSize = variant === 'plain' ? sizes.iconLarge : sizes.icon;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon size={iconSize} color={iconColor} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: { backgroundColor: 'transparent' },
  filled: { backgroundColor: colors.inputFill },
  active: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));
