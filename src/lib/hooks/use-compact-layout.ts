import { useWindowDimensions } from 'react-native';

import { usePaneWidth } from '@/src/lib/hooks/use-pane-width';

// Both are in dp at font scale 1.
const MIN_REGULAR_WIDTH = 270;
const MIN_REGULAR_HEIGHT = 600;

/** Returns whether the pane's width and the window's height are small for the font scale. */
export function useCompactLayout(): { isNarrow: boolean; isShort: boolean } {
  const width = usePaneWidth();
  const { height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
