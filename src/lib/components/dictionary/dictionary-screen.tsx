import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionSelector } from '@/src/lib/components/dictionary/direction-selector';
import { EntryCard } from '@/src/lib/components/dictionary/entry-card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { SearchScreen } from '@/src/lib/components/search/search-screen';
import { useSearch } from '@/src/lib/hooks/use-search';
import { useSearchLink } from '@/src/lib/hooks/use-search-link';
import { useSetting } from '@/src/lib/hooks/use-stored-data';
import { type Direction, getSourceLanguage } from '@/src/lib/languages';
import { DICTIONARY_SEARCH } from '@/src/lib/lookup/search-definitions';

function DictionarySearch({ defaultDirection }: { defaultDirection: Direction }): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(DICTIONARY_SEARCH, defaultDirection);
  const { query, direction } = search.input;
  const sourceLanguage = getSourceLanguage(direction);

  useSearchLink((link) =>
    search.submitSearch({ query: link.query, direction: link.direction ?? defaultDirection }),
  );

  /** A submitted word is looked up again if only the target language changes. */
  function changeDirection(newDirection: Direction): void {
    const isSubmitted = search.lookup.state?.request.query === query;
    if (isSubmitted && getSourceLanguage(newDirection) === sourceLanguage) {
      search.submitSearch({ query, direction: newDirection });
    } else {
      search.clearResults();
      search.editInput({ query, direction: newDirection });
    }
  }

  return (
    <SearchScreen
      search={search}
      fieldLabel={t(`search.placeholder.${sourceLanguage}`)}
      controls={<DirectionSelector direction={direction} onChange={changeDirection} />}
      initialState={
        <EmptyState
          expression="happy"
          icon="book-open-variant"
          title={t('dictionary.initialTitle')}
          message={t('dictionary.initialMessage')}
        />
      }
      renderPayload={(entry, isCached) => (
        <EntryCard
          entry={entry}
          direction={direction}
          isCached={isCached}
          onFollowLink={search.followLink}
        />
      )}
      onSearchOppositeDirection={search.submitSearch}
    />
  );
}

export function DictionaryScreen(): ReactNode {
  const defaultDirection = useSetting('defaultDictDirection');
  // The key makes a new default direction apply immediately.
  return <DictionarySearch key={defaultDirection} defaultDirection={defaultDirection} />;
}
