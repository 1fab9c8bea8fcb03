import union from 'lodash/union';
import xor from 'lodash/xor';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppRefreshControl } from '@/src/lib/components/app-refresh-control';
import { HtmlBlock } from '@/src/lib/components/encyclopedia/article-html';
import {
  ArticleCredit,
  ArticleHeader,
  type ArticleHeaderProps,
  SectionToggle,
} from '@/src/lib/components/encyclopedia/article-parts';
import {
  ArticleToolbar,
  type NavigationActions,
} from '@/src/lib/components/encyclopedia/article-toolbar';
import { ContentsSheet } from '@/src/lib/components/encyclopedia/contents-sheet';
import { useRowScrolling } from '@/src/lib/components/encyclopedia/use-row-scrolling';
import { type ArticleRow, createArticleRows } from '@/src/lib/encyclopedia/article-rows';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const ROWS_PER_BATCH = 6;

interface Props extends ArticleHeaderProps, NavigationActions {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ArticleView({
  query,
  article,
  isCached,
  isRefreshing,
  onRefresh,
  ...navigationActions
}: Props): ReactNode {
  const { colors } = useTheme();
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const rows = useMemo(
    () => createArticleRows(article, expandedIndexes),
    [article, expandedIndexes],
  );
  const { listRef, headerRef, listProps, registerRow, scrollToRow, cancelScrolling } =
    useRowScrolling<ArticleRow>(rows.length);
  const surface = { backgroundColor: colors.surface };

  function toggleSection(sectionIndex: number): void {
    cancelScrolling();
    setExpandedIndexes(xor(expandedIndexes, [sectionIndex]));
  }

  function showSection(sectionIndex: number | null): void {
    setIsContentsOpen(false);
    if (sectionIndex === null) {
      cancelScrolling();
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    } else {
      setExpandedIndexes(union(expandedIndexes, [sectionIndex]));
      scrollToRow(
        rows.findIndex((row) => row.type === 'heading' && row.sectionIndex === sectionIndex),
      );
    }
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<ArticleRow>): ReactElement {
    return (
      <View
        ref={(view) => registerRow(index, view)}
        style={[surface, row.type === 'block' && styles.block]}
      >
        {row.type === 'heading' ? (
          <SectionToggle
            heading={row.heading}
            isExpanded={row.isExpanded}
            onPress={() => toggleSection(row.sectionIndex)}
          />
        ) : (
          <HtmlBlock html={row.html} />
        )}
      </View>
    );
  }

  return (
    <>
      <ArticleToolbar
        {...navigationActions}
        title={isHeaderHidden ? article.title : undefined}
        onOpenContents={article.sections.length > 0 ? () => setIsContentsOpen(true) : undefined}
      />
      <FlatList
        {...listProps}
        ref={listRef}
        testID="article"
        data={rows}
        renderItem={renderRow}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        // On Android, text in a clipped row stops being selectable.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsHeaderHidden(nativeEvent.contentOffset.y > headerHeight)
        }
        ListHeaderComponent={
          <View
            ref={headerRef}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            <ArticleHeader query={query} article={article} isCached={isCached} />
          </View>
        }
        ListHeaderComponentStyle={[surface, styles.header]}
        ListFooterComponentStyle={[surface, styles.footer]}
        ListFooterComponent={<ArticleCredit url={article.url} />}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      />
      {isContentsOpen && (
        <ContentsSheet
          headings={article.sections.map(({ heading }) => heading)}
          onSelect={showSection}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  header: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, overflow: 'hidden' },
  footer: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  block: { paddingHorizontal: SPACING.md },
});
