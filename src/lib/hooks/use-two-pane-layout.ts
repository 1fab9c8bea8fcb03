import { useWindowDimensions } from 'react-native';

import { MIN_TWO_PANE_WIDTH } from '@/src/lib/theme/dimensions';

/** Returns whether the window is wide enough to show the input and the result side by side. */
export function useTwoPaneLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_TWO_PANE_WIDTH;
}
