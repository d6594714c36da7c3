import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors, lightColors } from '../themes/colors';
import { useThemeName } from '../themes/theme';
import { navigationRef } from './navigation-ref';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

interface StackContainerProps {
  children: ReactNode;
}

/** Hosts one stack, and above it the sheets that its screens open. */
export function StackContainer({ children }: StackContainerProps): ReactElement {
  const themeName = useThemeName();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[themeName]}
      documentTitle={{ enabled: false }}
    >
      {/* A modal sheet hides its siblings from VoiceOver. This view keeps toasts out of them. */}
      <View collapsable={false} style={styles.container}>
        <PortalProvider>{children}</PortalProvider>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
