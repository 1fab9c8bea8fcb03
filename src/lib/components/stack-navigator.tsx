import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/src/lib/theme/theme';

/** A native stack whose screens draw their own ScreenHeader. */
export function StackNavigator(): ReactNode {
  const { colors } = useTheme();
  const contentStyle = { backgroundColor: colors.background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
