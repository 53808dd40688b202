import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme, type AppTheme } from './themes';

const AppThemeContext = createContext(lightTheme);

interface AppThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Providers nest: `appearance="dark"` around a screen forces the dark theme for that subtree only. */
export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <AppThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paperTheme}>{children}</PaperThemeProvider>
    </AppThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
