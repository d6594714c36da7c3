import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
