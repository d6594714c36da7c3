import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ThemeName = 'light' | 'dark';
export type AppearancePreference = ThemeName | 'system';

const themeColors: Record<ThemeName, Colors> = { light: lightColors, dark: darkColors };

/** Nest a provider to fix the theme of a subtree, such as the plan or the scanner. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return themeColors[useThemeName()];
}

/** Builds one style sheet per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };

  return function useStyles(): Styles {
    return styleSheets[useThemeName()];
  };
}
