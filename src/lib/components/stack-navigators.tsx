import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '@/src/lib/theme/theme';

export function RootNavigator(): ReactNode {
  const { name, colors } = useTheme();
  // Native containers take their background from this theme. It is visible during transitions.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [name, colors],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      {/* With an animation, the redirect to the last tab would slide in on every launch. */}
      <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
    </ThemeProvider>
  );
}

/** Its screens draw their own ScreenHeader. */
export function MoreNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
