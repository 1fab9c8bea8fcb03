import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type ScrollView, View, type ViewProps } from 'react-native';

import { SPACING } from '@/src/lib/theme/dimensions';

interface Viewport {
  height: number;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollOffsetRef: RefObject<number>;
}

/** Provided by ScrollPane. */
export const ViewportContext = createContext<Viewport | null>(null);

interface Props extends ViewProps {
  isActive: boolean;
  /** The pane also scrolls when this value changes. */
  scrollKey: unknown;
}

/**
 * While active, scrolls its pane down until it is visible, whenever it or the pane is resized.
 * If it is taller than the pane, its top stays visible.
 */
export function ScrollAnchor({ isActive, scrollKey, ...props }: Props): ReactNode {
  const viewport = use(ViewportContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isActive && viewport?.height && viewport.contentRef.current) {
      viewRef.current?.measureLayout(viewport.contentRef.current, (_left, top) => {
        const y = Math.min(top, top + height + SPACING.sm - viewport.height);
        if (y > viewport.scrollOffsetRef.current) {
          viewport.scrollViewRef.current?.scrollTo({ y });
        }
      });
    }
  }, [isActive, scrollKey, height, viewport]);

  return (
    <View
      ref={viewRef}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
