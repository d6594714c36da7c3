import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hideToast, type ToastAction } from '../../services/toast/toast';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { Typography } from '../typography/Typography';

interface ToastCardProps {
  icon: LucideIcon;
  isVisible: boolean;
  message?: string;
  action?: ToastAction;
}

export function ToastCard({
  icon: Icon,
  isVisible,
  message,
  action,
}: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();

  // The library only moves a hidden toast off the screen, where screen readers still reach it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.card}>
      <Icon size={sizes.icon} color={colors.text} />
      <Typography role="status" variant="label" style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Button
          variant="link"
          size="small"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
