import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { ListCard } from '@/src/lib/components/card';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { Touchable } from '@/src/lib/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const MAX_TERM_COUNT = 12;

interface Props {
  terms: string[];
  onSelect: (term: string) => void;
}

/** A two-column grid, in which a term that is wider than a column takes a whole row. */
export function RecentTerms({ terms, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <SectionHeading>{t('search.recent')}</SectionHeading>
      <ListCard>
        <View style={styles.grid}>
          {terms.slice(0, MAX_TERM_COUNT).map((term) => (
            <Touchable
              key={term}
              aria-label={t('search.historyCompletion', { term })}
              onPress={() => onSelect(term)}
              style={[styles.cell, { borderColor: colors.border }]}
            >
              <AppText style={styles.term}>{term}</AppText>
            </Touchable>
          ))}
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // The card clips the outer borders of the first row and the first column.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    // At 50%, a rounding error could wrap the second column.
    minWidth: '49.9%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  term: { textAlign: 'center' },
});
