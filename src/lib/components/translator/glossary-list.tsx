import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranslationPayload } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { ListCard } from '@/src/lib/components/card';
import { ListRow } from '@/src/lib/components/list-row';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { openSearchLink } from '@/src/lib/hooks/use-search-link';
import type { Direction } from '@/src/lib/languages';

interface Props {
  glossary: TranslationPayload['glossary'];
  direction: Direction;
}

/** Memoized, because the screen renders on each keystroke and a glossary can have 300 rows. */
export const GlossaryList = memo(function GlossaryList({ glossary, direction }: Props): ReactNode {
  const { t } = useTranslation();
  if (!glossary?.length) {
    return null;
  }
  return (
    <>
      <SectionHeading>{t('translator.glossary')}</SectionHeading>
      <ListCard>
        {glossary.map(({ word, headword, translation }) => (
          <ListRow
            key={word}
            aria-label={t('translator.glossaryItem', { word, headword, translation })}
            title={word}
            description={headword.toLowerCase() === word.toLowerCase() ? undefined : headword}
            detail={
              <AppText variant="label" color="primary">
                {translation}
              </AppText>
            }
            onPress={() => openSearchLink('dictionary', word, direction)}
          />
        ))}
      </ListCard>
    </>
  );
});
