import chunk from 'lodash/chunk';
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
const COLUMN_COUNT = 2;

interface Props {
  terms: string[];
  onSelect: (term: string) => void;
}

export function RecentTerms({ terms, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <SectionHeading>{t('search.recent')}</SectionHeading>
      <ListCard>
        {chunk(terms.slice(0, MAX_TERM_COUNT), COLUMN_COUNT).map((rowTerms, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowTerms.map((term, columnIndex) => (
              <Touchable
                key={term}
                aria-label={t('search.historyCompletion', { term })}
                onPress={() => onSelect(term)}
                style={[
                  styles.cell,
                  columnIndex > 0 && { borderLeftWidth: 1, borderColor: colors.border },
                ]}
              >
                <AppText style={styles.term}>{term}</AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: SPACING.sm },
  term: { textAlign: 'center' },
});
