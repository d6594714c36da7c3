import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useClientState } from '../../redux/store';
import { ThemeContext } from '../../themes/theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const appearance = useClientState(state => state.preferences.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;

  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
