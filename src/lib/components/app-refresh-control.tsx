import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/src/lib/theme/theme';

/** Forwards every prop, because Android's ScrollView passes itself as `children`. */
export function AppRefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RefreshControl
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
