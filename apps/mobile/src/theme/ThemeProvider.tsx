import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { type ColorScheme, getColorVariable, THEME_COLORS, type ThemeColors } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** The style that defines the colour variables. A modal has to apply it again. */
  variables: ReturnType<typeof vars>;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = THEME_COLORS[scheme];
  const entries = Object.entries(colors).map(([role, color]) => [getColorVariable(role), color]);
  return { scheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  // The keyboard and the system bars follow the native appearance.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-page" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
