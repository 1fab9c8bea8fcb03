import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Card, Divider } from '@/src/lib/components/card';
import { CHIP_HEIGHT } from '@/src/lib/components/chip';
import { ResultHeading } from '@/src/lib/components/lookup/result-heading';
import { SourceCredit } from '@/src/lib/components/lookup/source-credit';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props extends PropsWithChildren {
  headword: string;
  isCached: boolean;
  sources?: string[];
  /** Link buttons, shown above the sources. */
  links: ReactNode;
}

/** The frame of a dictionary or synonyms result. */
export function WordCard({ headword, isCached, sources, links, children }: Props): ReactNode {
  return (
    <Card>
      <ResultHeading term={headword} isCached={isCached} />
      {children}
      <View style={styles.footer}>
        <Divider />
        <View style={styles.links}>{links}</View>
        <SourceCredit sources={sources} />
      </View>
    </Card>
  );
}

export function NumberedSense({
  senseNumber,
  children,
}: PropsWithChildren<{ senseNumber: number }>): ReactNode {
  return (
    <View style={styles.sense}>
      <View style={styles.senseNumber}>
        <AppText variant="label" color="textMuted">
          {senseNumber}
        </AppText>
      </View>
      <View style={styles.senseContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    marginHorizontal: -SPACING.sm,
  },
  sense: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  senseNumber: {
    justifyContent: 'center',
    minWidth: SPACING.md,
    minHeight: CHIP_HEIGHT,
    paddingVertical: SPACING.xs,
  },
  senseContent: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs },
});
