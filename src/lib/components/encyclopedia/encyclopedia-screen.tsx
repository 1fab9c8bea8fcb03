import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/lib/components/empty-state';
import { ArticleStack } from '@/src/lib/components/encyclopedia/article-stack';
import { SearchScreen } from '@/src/lib/components/search/search-screen';
import { ARTICLE_SEARCH } from '@/src/lib/encyclopedia/article-search';
import { useSearch } from '@/src/lib/hooks/use-search';
import { useSearchLink } from '@/src/lib/hooks/use-search-link';

export function EncyclopediaScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(ARTICLE_SEARCH, null);
  useSearchLink(({ query }) => search.submitSearch({ query, direction: null }));
  const hasOpenArticle =
    search.previousStates.length > 0 || search.lookup.state?.result?.status === 'found';

  return (
    <SearchScreen
      search={search}
      fieldLabel={t('encyclopedia.fieldLabel')}
      initialState={
        <EmptyState
          expression="happy"
          icon="earth"
          title={t('encyclopedia.initialTitle')}
          message={t('encyclopedia.initialMessage')}
        />
      }
      mainPane={hasOpenArticle && <ArticleStack search={search} />}
    />
  );
}
