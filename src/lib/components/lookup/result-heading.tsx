import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_HEADWORD_FONT_SCALE } from '@/src/lib/components/app-text';
import { CachedBadge } from '@/src/lib/components/lookup/cached-badge';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { usePaneWidth } from '@/src/lib/hooks/use-pane-width';
import type { Language } from '@/src/lib/languages';
import { SPACING } from '@/src/lib/theme/dimensions';
import { TEXT_STYLES } from '@/src/lib/theme/typography';

const CHARACTER_WIDTH_EM = 0.6;
const MIN_SIZE_FACTOR = 0.7;
// The padding of the pane and of the card, on both sides.
const HORIZONTAL_PADDING = 4 * SPACING.md;

/** Reduces the headword style so that the longest word of `term` fits on one line. */
function useFittedSize(term: string): { fontSize: number; lineHeight: number } {
  const { fontScale } = useWindowDimensions();
  const lineWidth = usePaneWidth() - HORIZONTAL_PADDING;
  const { fontSize, lineHeight } = TEXT_STYLES.headword;
  const scaledFontSize = fontSize * Math.min(fontScale, MAX_HEADWORD_FONT_SCALE);
  const maxWordLength = Math.max(...term.split(/[ -]/).map((word) => word.length));
  const maxWordWidth = maxWordLength * CHARACTER_WIDTH_EM * scaledFontSize;
  const sizeFactor = clamp(lineWidth / maxWordWidth, MIN_SIZE_FACTOR, 1);
  return { fontSize: fontSize * sizeFactor, lineHeight: lineHeight * sizeFactor };
}

interface Props {
  term: string;
  isCached: boolean;
  /** The language in which a screen reader pronounces `term`. */
  language?: Language;
}

/** Shows and announces the headword or title of a result. */
export function ResultHeading({ term, isCached, language }: Props): ReactNode {
  const { t } = useTranslation();
  const fittedSize = useFittedSize(term);
  useAnnouncement(t('lookup.resultAnnouncement', { term }));
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="headword"
        selectable
        accessibilityLanguage={language}
        style={fittedSize}
      >
        {term}
      </AppText>
      {isCached && <CachedBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
