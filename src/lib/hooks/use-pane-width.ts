import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Provided by Screen. */
export const PaneWidthContext = createContext<number | null>(null);

/** Returns the width of the enclosing pane, or of the window outside a Screen. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidthContext) ?? width;
}
