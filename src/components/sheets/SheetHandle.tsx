import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';

/** Replaces the library's handle, which screen readers announce as an adjustable control. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: { alignItems: 'center', justifyContent: 'center', height: spacing.xl },
  indicator: {
    width: 36,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
