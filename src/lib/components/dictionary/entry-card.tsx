import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DictionaryEntry, PartOfSpeech } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { TermChips } from '@/src/lib/components/chip';
import { InflectionNote } from '@/src/lib/components/dictionary/inflection-note';
import { SenseView } from '@/src/lib/components/dictionary/sense-view';
import { WordCard } from '@/src/lib/components/lookup/word-card';
import { openSearchLink } from '@/src/lib/hooks/use-search-link';
import { type Direction, getSourceLanguage, reverseDirection } from '@/src/lib/languages';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import { formatPartOfSpeech } from '@/src/lib/parts-of-speech';

interface Props {
  entry: DictionaryEntry;
  direction: Direction;
  isCached: boolean;
  onFollowLink: (request: LookupRequest<Direction>) => void;
}

function EntryLinks({ entry, direction }: Pick<Props, 'entry' | 'direction'>): ReactNode {
  const { t } = useTranslation();
  const basqueWord =
    getSourceLanguage(direction) === 'eu' ? entry.headword : entry.senses[0]?.translations[0];

  function openSuggestionForm(): void {
    const params = { word: entry.headword, dir: direction };
    router.navigate({ pathname: '/more/suggestions', params }, { withAnchor: true });
  }

  return (
    <>
      {basqueWord !== undefined && (
        <Button
          variant="link"
          label={t('dictionary.synonymsOf', { word: basqueWord })}
          onPress={() => openSearchLink('synonyms', basqueWord, null)}
        />
      )}
      <Button variant="link" label={t('dictionary.reportProblem')} onPress={openSuggestionForm} />
    </>
  );
}

export function EntryCard({ entry, direction, isCached, onFollowLink }: Props): ReactNode {
  const { t } = useTranslation();
  const { headword, inflection, alternativeHeadwords = [] } = entry;
  const sensesByPartOfSpeech = groupBy(entry.senses, (sense) => sense.pos);

  function searchInReverse(translation: string): void {
    onFollowLink({ query: translation, direction: reverseDirection(direction) });
  }

  return (
    <WordCard
      headword={headword}
      isCached={isCached}
      sources={entry.sources}
      links={<EntryLinks entry={entry} direction={direction} />}
    >
      {inflection && <InflectionNote headword={headword} inflection={inflection} />}
      {Object.entries(sensesByPartOfSpeech).map(([abbreviation, senses]) => (
        <Fragment key={abbreviation}>
          <AppText role="heading" variant="grammar" color="textMuted">
            {formatPartOfSpeech(t, abbreviation as PartOfSpeech)} · {abbreviation}
          </AppText>
          {senses.map((sense, index) => (
            <SenseView
              key={index}
              sense={sense}
              senseNumber={index + 1}
              onSelectTranslation={searchInReverse}
            />
          ))}
        </Fragment>
      ))}
      {alternativeHeadwords.length > 0 && (
        <>
          <AppText role="heading" variant="captionLabel" color="textMuted">
            {t('dictionary.alternatives')}
          </AppText>
          <TermChips
            terms={alternativeHeadwords}
            onSelect={(query) => onFollowLink({ query, direction })}
          />
        </>
      )}
    </WordCard>
  );
}
