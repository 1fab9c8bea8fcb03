import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { LookupResultView } from '@/src/lib/components/lookup/lookup-result-view';
import { CompletionList } from '@/src/lib/components/search/completion-list';
import { RecentTerms } from '@/src/lib/components/search/recent-terms';
import { SearchField } from '@/src/lib/components/search/search-field';
import type { Search } from '@/src/lib/hooks/use-search';
import { useHistoryEntries } from '@/src/lib/hooks/use-stored-data';
import { useTwoPaneLayout } from '@/src/lib/hooks/use-two-pane-layout';
import { type Direction, getSourceLanguage } from '@/src/lib/languages';
import { findHistoryTerms } from '@/src/lib/lookup/completions';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import { normalizeQuery } from '@/src/lib/lookup/normalization';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props<TDirection extends Direction | null, TPayload> {
  search: Search<TDirection, TPayload>;
  fieldLabel: string;
  /** Shown above the search field. */
  controls?: ReactNode;
  initialState: ReactNode;
  renderPayload?: (payload: TPayload, isCached: boolean) => ReactNode;
  /** Replaces the main pane, for a result that scrolls by itself. In one pane, it hides the field. */
  mainPane?: ReactNode;
  onSearchOppositeDirection?: (request: LookupRequest<Direction>) => void;
}

/** A tool with a search field, a dropdown, recent terms and a result, in one or two panes. */
export function SearchScreen<TDirection extends Direction | null, TPayload>({
  search,
  fieldLabel,
  controls,
  initialState,
  renderPayload = () => null,
  mainPane,
  onSearchOppositeDirection,
}: Props<TDirection, TPayload>): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useTwoPaneLayout();
  const history = useHistoryEntries();
  const { tool, input, completions, lookup } = search;
  const { direction } = input;
  const { state } = lookup;
  const recentTerms = findHistoryTerms(history, { tool, direction, queryNormalized: '' });

  function submitQuery(query: string): void {
    search.submitSearch({ query, direction });
  }

  const header = (
    <>
      <ScreenHeader
        title={t(`tabs.${tool}`)}
        onBack={search.previousStates.length > 0 ? search.showPreviousResult : undefined}
      />
      <View style={styles.controls}>
        {controls}
        <SearchField
          label={fieldLabel}
          language={direction ? getSourceLanguage(direction) : 'eu'}
          text={input.query}
          onChangeText={(query) => search.editInput({ query, direction })}
          onSubmit={submitQuery}
          onClear={search.clearResults}
        />
      </View>
    </>
  );
  const dropdown = completions.length > 0 && (
    <CompletionList
      completions={completions}
      prefix={normalizeQuery(tool, input.query)}
      onSelect={submitQuery}
    />
  );
  const recents = recentTerms.length > 0 && (
    <RecentTerms terms={recentTerms} onSelect={submitQuery} />
  );
  const result = state && (
    <LookupResultView
      tool={tool}
      result={state.result}
      renderPayload={renderPayload}
      onRetry={lookup.refreshResult}
      onSelectSimilarTerm={submitQuery}
      onSelectDirection={(oppositeDirection) =>
        onSearchOppositeDirection?.({ query: state.request.query, direction: oppositeDirection })
      }
    />
  );
  const refreshProps = { isRefreshing: lookup.isRefreshing, onRefresh: lookup.refreshResult };

  if (!hasTwoPanes) {
    return (
      <Screen>
        {mainPane || (
          <ScrollPane header={header} scrollResetKey={input} {...refreshProps}>
            {dropdown || result || recents || initialState}
          </ScrollPane>
        )}
      </Screen>
    );
  }
  return (
    <Screen sidePane={<ScrollPane header={header}>{dropdown || recents}</ScrollPane>}>
      {mainPane || (
        <ScrollPane scrollResetKey={state?.request} {...refreshProps}>
          {result || initialState}
        </ScrollPane>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
