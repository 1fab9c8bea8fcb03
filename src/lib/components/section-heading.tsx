import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { SPACING } from '@/src/lib/theme/dimensions';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionLabel" color="textMuted" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
