import { type RefObject, useRef } from 'react';
import type { FlatList, FlatListProps, View } from 'react-native';

const LAYOUT_TIMEOUT_MS = 1000;

interface RowScrolling<TRow> {
  listRef: RefObject<FlatList<TRow> | null>;
  /** For the view at the top of the list's content. */
  headerRef: RefObject<View | null>;
  listProps: Partial<FlatListProps<TRow>>;
  registerRow: (index: number, view: View | null) => void;
  scrollToRow: (index: number) => void;
  cancelScrolling: () => void;
}

/**
 * Scrolls a row to the top of a virtualized list whose rows vary in height. The list only estimates
 * the offset of an unmounted row, so the scroll is repeated while further rows are laid out.
 */
export function useRowScrolling<TRow>(rowCount: number): RowScrolling<TRow> {
  const listRef = useRef<FlatList<TRow>>(null);
  const headerRef = useRef<View>(null);
  const rowViewsRef = useRef<(View | null)[]>([]);
  const targetRef = useRef<{ index: number; deadline: number } | null>(null);

  function registerRow(index: number, view: View | null): void {
    rowViewsRef.current[index] = view;
  }

  function scrollToRow(index: number): void {
    targetRef.current = { index, deadline: Date.now() + LAYOUT_TIMEOUT_MS };
    scrollToTarget();
  }

  function scrollToTarget(): void {
    const target = targetRef.current;
    if (!target || target.index >= rowCount || Date.now() > target.deadline) {
      return;
    }
    const rowView = rowViewsRef.current[target.index];
    if (!rowView) {
      target.deadline = Date.now() + LAYOUT_TIMEOUT_MS;
      listRef.current?.scrollToIndex({ index: target.index, animated: false });
      return;
    }
    headerRef.current?.measureInWindow((_headerX, headerY) =>
      rowView.measureInWindow((_rowX, rowY) =>
        listRef.current?.scrollToOffset({ offset: rowY - headerY, animated: false }),
      ),
    );
  }

  function cancelScrolling(): void {
    targetRef.current = null;
  }

  const listProps: Partial<FlatListProps<TRow>> = {
    onScrollBeginDrag: cancelScrolling,
    onScrollToIndexFailed: ({ highestMeasuredFrameIndex }) =>
      listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false }),
    onContentSizeChange: scrollToTarget,
  };
  return { listRef, headerRef, listProps, registerRow, scrollToRow, cancelScrolling };
}
