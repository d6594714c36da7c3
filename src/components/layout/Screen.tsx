import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../themes/theme';
import { OfflineBanner } from '../feedback/OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** Pass `false` on a screen that shows no saved data, such as Sign in. */
  hasOfflineBanner?: boolean;
}

/** The root of every screen: background, top safe area and offline banner. */
export function Screen({ children, hasOfflineBanner = true }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasOfflineBanner && !isOnline && <OfflineBanner />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
