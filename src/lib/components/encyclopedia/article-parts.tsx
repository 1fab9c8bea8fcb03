import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LICENSE_URLS } from '@/src/lib/components/about/credits';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Divider } from '@/src/lib/components/card';
import { LeadImage } from '@/src/lib/components/encyclopedia/lead-image';
import { Icon } from '@/src/lib/components/icon';
import { ResultHeading } from '@/src/lib/components/lookup/result-heading';
import { Touchable } from '@/src/lib/components/touchable';
import type { Article } from '@/src/lib/encyclopedia/article-search';
import { useExternalLink } from '@/src/lib/hooks/use-external-link';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';

const LICENSE_NAME = 'CC BY-SA 4.0';

export interface ArticleHeaderProps {
  /** The query under which `article` is cached. After a redirect, it is not the title. */
  query: string;
  article: Article;
  isCached: boolean;
}

export function ArticleHeader({ query, article, isCached }: ArticleHeaderProps): ReactNode {
  return (
    <>
      {article.imageUrl !== null && <LeadImage query={query} article={article} />}
      <View style={styles.title}>
        <ResultHeading term={article.title} isCached={isCached} language="eu" />
      </View>
    </>
  );
}

interface SectionToggleProps {
  heading: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function SectionToggle({ heading, isExpanded, onPress }: SectionToggleProps): ReactNode {
  return (
    <>
      <Divider />
      <Touchable
        aria-label={heading}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.toggle}
      >
        <AppText variant="heading">{heading}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
    </>
  );
}

export function ArticleCredit({ url }: Pick<Article, 'url'>): ReactNode {
  const { t } = useTranslation();
  const openExternalLink = useExternalLink();
  return (
    <>
      <Divider />
      <AppText variant="caption" color="textMuted" style={styles.credit}>
        {t('encyclopedia.credit', { license: LICENSE_NAME })}
      </AppText>
      <View style={styles.creditLinks}>
        {url && (
          <Button
            variant="text"
            icon="open-in-new"
            label={t('encyclopedia.openOriginal')}
            onPress={() => openExternalLink(url)}
          />
        )}
        <Button
          variant="text"
          label={t('encyclopedia.license')}
          onPress={() => openExternalLink(LICENSE_URLS[LICENSE_NAME])}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.md, paddingBottom: SPACING.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  credit: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  creditLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
  },
});
