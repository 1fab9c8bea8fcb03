import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/src/lib/components/card';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

/** The inset panel below a switch that shows what the option sends. */
export function OptionDetails({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return <Card style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>{children}</Card>;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, margin: SPACING.md, marginTop: 0, padding: SPACING.sm },
});
