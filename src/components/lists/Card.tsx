import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.card, style]}
      >
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface },
}));
