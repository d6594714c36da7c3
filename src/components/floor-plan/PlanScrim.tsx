import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeName } from '../../themes/theme';

/** Reduces the glare of a plan's light backing in the dark theme. */
export function PlanScrim(): ReactElement | null {
  return useThemeName() === 'dark' ? (
    <View style={[StyleSheet.absoluteFill, styles.scrim]} />
  ) : null;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: 'rgba(0, 0, 0, 0.12)' },
});
