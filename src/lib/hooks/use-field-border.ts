import { useState } from 'react';
import type { ViewStyle } from 'react-native';

import { useTheme } from '@/src/lib/theme/theme';

export const FIELD_BORDER_WIDTH = 2;

interface FieldBorder {
  /** The style of the container around the input. */
  style: ViewStyle;
  onFocus: () => void;
  onBlur: () => void;
}

/** A border that is invisible until its input is focused or invalid. */
export function useFieldBorder(isInvalid = false): FieldBorder {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.primary : colors.surface;
  return {
    style: { borderWidth: FIELD_BORDER_WIDTH, borderColor: isInvalid ? colors.error : validColor },
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
