import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/lib/components/empty-state';
import { SearchScreen } from '@/src/lib/components/search/search-screen';
import { SynonymCard } from '@/src/lib/components/synonyms/synonym-card';
import { useSearch } from '@/src/lib/hooks/use-search';
import { useSearchLink } from '@/src/lib/hooks/use-search-link';
import { SYNONYM_SEARCH } from '@/src/lib/lookup/search-definitions';

export function SynonymsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(SYNONYM_SEARCH, null);
  useSearchLink(({ query }) => search.submitSearch({ query, direction: null }));

  return (
    <SearchScreen
      search={search}
      fieldLabel={t('synonyms.fieldLabel')}
      initialState={
        <EmptyState
          expression="happy"
          icon="approximately-equal"
          title={t('synonyms.initialTitle')}
          message={t('synonyms.initialMessage')}
        />
      }
      renderPayload={(payload, isCached) => (
        <SynonymCard
          payload={payload}
          isCached={isCached}
          onSelectSynonym={(query) => search.followLink({ query, direction: null })}
        />
      )}
    />
  );
}
