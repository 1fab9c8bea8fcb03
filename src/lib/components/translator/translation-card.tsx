import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { TranslationPayload } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { CachedBadge } from '@/src/lib/components/lookup/cached-badge';
import { SourceCredit } from '@/src/lib/components/lookup/source-credit';
import { WrappingRow } from '@/src/lib/components/wrapping-row';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';
import { showToast } from '@/src/lib/toast';

const CAPTURED_WORD = /([\p{L}\p{M}-]+)/u;

interface Props {
  payload: TranslationPayload;
  isCached: boolean;
  /** Whether the input has changed since this translation. */
  isStale: boolean;
  /** These words are underlined where the translation copied them from the input. */
  misspelledWords: string[];
}

export function TranslationCard({ payload, isCached, isStale, misspelledWords }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('translator.resultAnnouncement', { text: payload.target }));

  async function copyTranslation(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(payload.target).catch(() => false);
    showToast(t(isCopied ? 'translator.copied' : 'translator.copyFailed'));
  }

  function renderToken(token: string, index: number): ReactNode {
    if (!misspelledWords.includes(token)) {
      return token;
    }
    return (
      <Text key={index} style={[styles.misspelling, { color: colors.warning }]}>
        {token}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="caption" color="textMuted">
          {t(`languages.${payload.to}`)}
        </AppText>
        {isStale && (
          <AppText variant="captionLabel" color="warning">
            {t('translator.stale')}
          </AppText>
        )}
        {isCached && !isStale && <CachedBadge />}
      </View>
      <AppText selectable color={isStale ? 'textMuted' : 'text'} style={styles.translation}>
        {payload.target.split(CAPTURED_WORD).map(renderToken)}
      </AppText>
      <WrappingRow
        style={styles.footer}
        trailing={
          <Button
            variant="text"
            icon="content-copy"
            label={t('translator.copy')}
            onPress={() => void copyTranslation()}
          />
        }
      >
        <SourceCredit sources={payload.sources} />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  translation: { fontSize: 19, lineHeight: 28 },
  misspelling: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  footer: { justifyContent: 'flex-end', marginRight: -SPACING.sm },
});
