import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/src/lib/theme/colors';
import { useTheme } from '@/src/lib/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/src/lib/theme/typography';

export const MAX_HEADWORD_FONT_SCALE = 1.4;
// Like the system's own titles, text that is already large scales less than body text.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  headword: MAX_HEADWORD_FONT_SCALE,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}
