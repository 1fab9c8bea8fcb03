import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { countCodePoints } from '@/src/lib/code-points';
import { AppText } from '@/src/lib/components/app-text';
import { AppTextInput } from '@/src/lib/components/app-text-input';
import { Card } from '@/src/lib/components/card';
import { CharacterCounter } from '@/src/lib/components/character-counter';
import { IconButton } from '@/src/lib/components/icon-button';
import { MicrophoneButton } from '@/src/lib/components/voice/microphone-button';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { FIELD_BORDER_WIDTH, useFieldBorder } from '@/src/lib/hooks/use-field-border';
import { MAX_QUERY_LENGTH_BY_TOOL } from '@/src/lib/lookup/lookup';
import type { TranslatorLanguage } from '@/src/lib/lookup/translation-definition';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';

const MIN_INPUT_HEIGHT = 68;
// A longer text scrolls inside the input, so that Translate fits above the keyboard.
const MAX_WINDOW_HEIGHT_FRACTION = 0.18;
const PADDING = SPACING.md - FIELD_BORDER_WIDTH;

interface Props {
  language: TranslatorLanguage;
  text: string;
  onChangeText: (text: string) => void;
  onTranscript: (transcript: string) => void;
  onClear: () => void;
  onFocus: () => void;
}

/** Has no maxLength, which would silently truncate pasted text. */
export function SourceTextField({
  language,
  text,
  onChangeText,
  onTranscript,
  onClear,
  onFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const minHeight = MIN_INPUT_HEIGHT * fontScale;
  const maxHeight = Math.max(height * MAX_WINDOW_HEIGHT_FRACTION, minHeight);
  const inputRef = useRef<TextInput>(null);

  const length = countCodePoints(text);
  const limit = MAX_QUERY_LENGTH_BY_TOOL.translator;
  const error = length > limit ? t('lookup.failure.queryTooLong', { limit }) : null;
  const border = useFieldBorder(error !== null);
  useAnnouncement(error);

  function handleFocus(): void {
    border.onFocus();
    onFocus();
  }

  function handleClear(): void {
    onClear();
    inputRef.current?.focus();
  }

  return (
    <Card style={[styles.field, border.style]}>
      <AppTextInput
        ref={inputRef}
        aria-label={t('translator.inputLabel')}
        placeholder={t(`translator.placeholder.${language}`)}
        value={text}
        multiline
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        textAlignVertical="top"
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={border.onBlur}
        style={[styles.input, { minHeight, maxHeight }]}
      />
      {error && (
        <AppText variant="caption" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
      <View style={styles.footer}>
        <View style={styles.counter}>
          <CharacterCounter length={length} limit={limit} />
        </View>
        {text !== '' && (
          <IconButton icon="close" label={t('translator.clear')} onPress={handleClear} />
        )}
        <MicrophoneButton language={language} onComplete={onTranscript} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0, padding: 0, paddingTop: SPACING.sm },
  input: {
    paddingHorizontal: PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: 0,
  },
  error: { paddingHorizontal: PADDING, paddingTop: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  counter: { flex: 1, paddingLeft: PADDING },
});
