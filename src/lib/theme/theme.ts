import { createContext, use } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/src/lib/theme/colors';

interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
}

export const LIGHT_THEME: Theme = { name: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { name: 'dark', colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
