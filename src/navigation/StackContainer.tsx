import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SheetHost } from '../components/sheets/SheetHost';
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
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
