import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/src/lib/theme/theme';
import { FONTS } from '@/src/lib/theme/typography';

interface Props extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's colours. Its container draws the border. */
export function AppTextInput({ style, ...props }: Props): ReactNode {
  const { name, colors } = useTheme();
  return (
    <TextInput
      keyboardAppearance={name}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.sans, fontSize: 17, outlineStyle: 'solid', outlineWidth: 0 },
});
