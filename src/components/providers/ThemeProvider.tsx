import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { useClientState } from '../../redux/store';
import { ThemeContext } from '../../themes/theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const platform = usePlatform();
  const appearance = useClientState(state => state.preferences.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;

  useEffect(() => {
    platform.setAppearance(appearance);
  }, [appearance, platform]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
