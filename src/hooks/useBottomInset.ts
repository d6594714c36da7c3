import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, tabBarSizes } from '../themes/dimensions';

/** The bottom padding that keeps content clear of the home indicator and, in a tab, the bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInTab ? tabBarSizes.bar + tabBarSizes.overhang : 0;

  return insets.bottom + tabBarHeight + spacing.md;
}
