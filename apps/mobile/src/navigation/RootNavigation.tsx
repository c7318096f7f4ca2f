import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, scheme]);

  return <Navigation theme={navigationTheme} />;
}
