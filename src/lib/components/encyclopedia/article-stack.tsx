import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HtmlProvider } from '@/src/lib/components/encyclopedia/article-html';
import { ArticleToolbar } from '@/src/lib/components/encyclopedia/article-toolbar';
import { ArticleView } from '@/src/lib/components/encyclopedia/article-view';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { LookupResultView } from '@/src/lib/components/lookup/lookup-result-view';
import type { Article } from '@/src/lib/encyclopedia/article-search';
import { useBackButton } from '@/src/lib/hooks/use-back-button';
import { useExternalLink } from '@/src/lib/hooks/use-external-link';
import type { LookupState } from '@/src/lib/hooks/use-lookup';
import type { Search } from '@/src/lib/hooks/use-search';

/**
 * The open article above those that led to it. They stay mounted, so that Back restores their
 * scroll positions and expanded sections.
 */
export function ArticleStack({ search }: { search: Search<null, Article> }): ReactNode {
  const openExternalLink = useExternalLink();
  const { lookup, previousStates } = search;
  const hasPreviousArticle = previousStates.length > 0;

  function openArticle(title: string): void {
    search.followLink({ query: title, direction: null });
  }

  function openSearch(): void {
    search.editInput({ query: '', direction: null });
    search.clearResults();
  }

  // In the other cases, useSearch handles the button.
  useBackButton(!hasPreviousArticle && search.completions.length === 0, openSearch);
  const navigationActions = {
    onBack: hasPreviousArticle ? search.showPreviousResult : openSearch,
    onOpenSearch: openSearch,
  };

  function renderState({ request, result }: LookupState<null, Article>, isTop: boolean): ReactNode {
    if (result?.status === 'found') {
      return (
        <ArticleView
          {...navigationActions}
          query={request.query}
          article={result.payload}
          isCached={result.isCached}
          isRefreshing={isTop && lookup.isRefreshing}
          onRefresh={lookup.refreshResult}
        />
      );
    }
    return (
      <ScrollPane header={<ArticleToolbar {...navigationActions} title={request.query} />}>
        <LookupResultView
          tool={search.tool}
          result={result}
          renderPayload={() => null}
          onRetry={lookup.refreshResult}
          onSelectSimilarTerm={openArticle}
        />
      </ScrollPane>
    );
  }

  return (
    <HtmlProvider
      onOpenLink={(link) =>
        link.type === 'article' ? openArticle(link.title) : openExternalLink(link.url)
      }
    >
      {compact([...previousStates, lookup.state]).map((state, index) => {
        const isTop = state === lookup.state;
        return (
          <View
            key={`${index}:${state.request.query}`}
            collapsable={false}
            aria-hidden={!isTop}
            style={[StyleSheet.absoluteFill, !isTop && styles.hidden]}
          >
            {renderState(state, isTop)}
          </View>
        );
      })}
    </HtmlProvider>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would discard the native scroll view and its offset.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
