import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Mascot, type MascotProps } from '@/src/lib/components/mascot';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props extends MascotProps, PropsWithChildren {
  title: string;
  message?: string;
}

/** An initial, empty or error state. `children` are the actions that it offers. */
export function EmptyState({ expression, icon, title, message, children }: Props): ReactNode {
  const paddingVertical = useCompactLayout().isShort ? SPACING.sm : SPACING.lg;
  return (
    <View style={[styles.state, { paddingVertical }]}>
      <Mascot expression={expression} icon={icon} />
      <View style={styles.texts}>
        <AppText variant="heading" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: SPACING.sm,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs, paddingVertical: SPACING.sm },
  text: { textAlign: 'center' },
});
