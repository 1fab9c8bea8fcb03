import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppRefreshControl } from '@/src/lib/components/app-refresh-control';
import { ViewportContext } from '@/src/lib/components/layout/scroll-anchor';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props extends PropsWithChildren {
  /** Stays above the content if the window is tall enough, and scrolls with it otherwise. */
  header?: ReactNode;
  /** The pane scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
  isRefreshing?: boolean;
  /** If given, pulling down calls it. Android remounts the content if it is added or removed. */
  onRefresh?: () => void;
}

export function ScrollPane({
  header,
  scrollResetKey,
  isRefreshing = false,
  onRefresh,
  children,
}: Props): ReactNode {
  // In a short window, a fixed header and the keyboard would hide the content.
  const isHeaderFixed = !useCompactLayout().isShort;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const viewport = useMemo(
    () => ({ height: viewportHeight, scrollViewRef, contentRef, scrollOffsetRef }),
    [viewportHeight],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      {isHeaderFixed && header}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={16}
        onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        refreshControl={
          onRefresh && <AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        }
      >
        <View ref={contentRef}>
          {!isHeaderFixed && header}
          <View style={[styles.content, !header && styles.contentWithoutHeader]}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  contentWithoutHeader: { paddingTop: SPACING.md },
});
