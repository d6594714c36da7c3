import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tabBarSizes } from '../../themes/dimensions';
import { ScanButton } from './ScanButton';
import { NOTCH_CENTER_INSET, TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function openTab(route: (typeof state.routes)[number]): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <TabBarBackground height={tabBarSizes.bar + insets.bottom} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
      <View style={styles.notch}>
        <ScanButton onPress={() => navigation.navigate('DeskScan')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    height: tabBarSizes.bar,
    marginTop: tabBarSizes.overhang,
    marginRight: -spacing.md,
    paddingLeft: spacing.xs,
  },
  notch: { width: 2 * NOTCH_CENTER_INSET, alignItems: 'center', pointerEvents: 'box-none' },
});
