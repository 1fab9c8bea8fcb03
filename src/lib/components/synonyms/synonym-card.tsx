import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SynonymGroup, SynonymPayload } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { TermChips } from '@/src/lib/components/chip';
import { NumberedSense, WordCard } from '@/src/lib/components/lookup/word-card';
import { openSearchLink } from '@/src/lib/hooks/use-search-link';
import { joinDetails } from '@/src/lib/i18n';
import { formatPartOfSpeech } from '@/src/lib/parts-of-speech';

/** Returns the interface language, or Spanish if that is Basque. */
function useGlossLanguage(): 'es' | 'fr' | 'en' {
  const { language } = useTranslation().i18n;
  return language === 'fr' || language === 'en' ? language : 'es';
}

function GroupLabel({ group }: { group: SynonymGroup }): ReactNode {
  const { t } = useTranslation();
  const glossLanguage = useGlossLanguage();
  const gloss = group.glosses ? group.glosses[glossLanguage] : group.sense;
  const label = joinDetails([group.pos && formatPartOfSpeech(t, group.pos), gloss]);
  if (label === '') {
    return null;
  }
  return (
    <AppText role="heading" variant="grammar" color="textMuted">
      {label}
    </AppText>
  );
}

interface Props {
  payload: SynonymPayload;
  isCached: boolean;
  onSelectSynonym: (synonym: string) => void;
}

export function SynonymCard({ payload, isCached, onSelectSynonym }: Props): ReactNode {
  const { t } = useTranslation();
  const glossLanguage = useGlossLanguage();
  return (
    <WordCard
      headword={payload.word}
      isCached={isCached}
      sources={payload.sources}
      links={
        <Button
          variant="link"
          label={t('synonyms.openInDictionary')}
          onPress={() => openSearchLink('dictionary', payload.word, `eu-${glossLanguage}`)}
        />
      }
    >
      {payload.groups.map((group, index) => (
        <Fragment key={index}>
          <GroupLabel group={group} />
          <NumberedSense senseNumber={index + 1}>
            <TermChips terms={group.synonyms} onSelect={onSelectSynonym} />
          </NumberedSense>
        </Fragment>
      ))}
    </WordCard>
  );
}
