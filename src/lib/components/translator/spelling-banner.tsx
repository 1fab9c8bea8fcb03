import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Chip } from '@/src/lib/components/chip';
import { Icon } from '@/src/lib/components/icon';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import type { Misspelling } from '@/src/lib/spelling/misspellings';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

export const COLLAPSED_ROW_COUNT = 3;

interface Actions {
  onReplace: (misspelling: Misspelling, replacement: string) => void;
  onIgnore: (word: string) => void;
}

interface RowProps extends Actions {
  misspelling: Misspelling;
  showsWord: boolean;
}

function MisspellingRow({ misspelling, showsWord, onReplace, onIgnore }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { word, replacements } = misspelling;
  return (
    <View style={styles.row}>
      {showsWord && (
        <AppText color="warning" numberOfLines={2} style={styles.word}>
          {word}
        </AppText>
      )}
      <View style={styles.chips}>
        {replacements.map((replacement) => (
          <Chip
            key={replacement}
            text={replacement}
            label={t('translator.replaceWord', { word, replacement })}
            color="warning"
            backgroundColor="surface"
            onPress={() => onReplace(misspelling, replacement)}
          />
        ))}
        <Chip
          text={t('translator.ignore')}
          label={t('translator.ignoreWord', { word })}
          color="textMuted"
          backgroundColor="surface"
          onPress={() => onIgnore(word)}
        />
      </View>
    </View>
  );
}

/** The permanent spelling hint, followed by the misspellings of the input. */
export function SpellingBanner({
  misspellings,
  ...actions
}: Actions & { misspellings: Misspelling[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = misspellings.length;
  const summary = t('translator.misspellingCount', { count });
  const visibleMisspellings = misspellings.slice(0, isExpanded ? count : COLLAPSED_ROW_COUNT);
  useAnnouncement(count > 0 ? summary : null);

  return (
    <Card style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Icon name="spellcheck" color="warning" size={20} />
      <View style={styles.content}>
        <AppText variant="caption" color="warning">
          {t('translator.spellingHint')}
        </AppText>
        {count > 0 && (
          <AppText variant="caption" color="warning" numberOfLines={3}>
            <AppText variant="captionLabel" color="warning">
              {summary}
            </AppText>
            {count === 1 && ` ${misspellings[0]?.word}`}
          </AppText>
        )}
        {visibleMisspellings.map((misspelling) => (
          <MisspellingRow
            key={misspelling.startOffset}
            misspelling={misspelling}
            showsWord={count > 1}
            {...actions}
          />
        ))}
        {count > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'translator.showFewer' : 'translator.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', padding: 12 },
  content: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  word: { minWidth: 80 },
  // The padding contains the chips' hitSlop, which does not extend past a parent's bounds.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  toggle: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, marginLeft: -SPACING.sm },
});
