import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppTextInput } from '@/src/lib/components/app-text-input';
import { Icon } from '@/src/lib/components/icon';
import { IconButton } from '@/src/lib/components/icon-button';
import { MicrophoneButton } from '@/src/lib/components/voice/microphone-button';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { useFieldBorder } from '@/src/lib/hooks/use-field-border';
import type { Language } from '@/src/lib/languages';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

interface Props {
  label: string;
  /** The language of voice input. */
  language: Language;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  onClear: () => void;
}

export function SearchField({
  label,
  language,
  text,
  onChangeText,
  onSubmit,
  onClear,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { isNarrow } = useCompactLayout();
  const border = useFieldBorder();

  function handleClear(): void {
    onChangeText('');
    onClear();
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, border.style]}>
      {!isNarrow && <Icon name="magnify" />}
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        placeholder={isNarrow ? t('search.shortPlaceholder') : label}
        value={text}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit(text)}
        onFocus={border.onFocus}
        onBlur={border.onBlur}
        style={styles.input}
      />
      {text !== '' && <IconButton icon="close" label={t('search.clear')} onPress={handleClear} />}
      <MicrophoneButton language={language} onComplete={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: 999,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.sm },
});
