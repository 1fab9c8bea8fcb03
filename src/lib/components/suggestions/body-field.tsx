import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { AppTextInput } from '@/src/lib/components/app-text-input';
import { Card } from '@/src/lib/components/card';
import { CharacterCounter } from '@/src/lib/components/character-counter';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { FIELD_BORDER_WIDTH, useFieldBorder } from '@/src/lib/hooks/use-field-border';
import type { SubmitError } from '@/src/lib/storage/suggestion-store';
import { getBodyLength, MAX_BODY_LENGTH, MIN_BODY_LENGTH } from '@/src/lib/suggestions/message';
import { SPACING } from '@/src/lib/theme/dimensions';

const LENGTH_LIMITS = { min: MIN_BODY_LENGTH, max: MAX_BODY_LENGTH };
const MIN_INPUT_HEIGHT = 96;
const MAX_INPUT_HEIGHT = 200;

interface Props {
  ref: Ref<TextInput>;
  value: string;
  placeholder: string;
  error: SubmitError | null;
  onChange: (value: string) => void;
}

export function BodyField({ ref, value, placeholder, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const minHeight = Math.min(MIN_INPUT_HEIGHT * useWindowDimensions().fontScale, MAX_INPUT_HEIGHT);
  const length = getBodyLength(value);
  const errorMessage = error && t(`suggestions.errors.${error}`, LENGTH_LIMITS);
  const border = useFieldBorder(error !== null);
  useAnnouncement(errorMessage);

  return (
    <Card style={[styles.card, border.style]}>
      <AppTextInput
        ref={ref}
        aria-label={t('suggestions.message')}
        multiline
        value={value}
        placeholder={placeholder}
        onChangeText={onChange}
        onFocus={border.onFocus}
        onBlur={border.onBlur}
        style={[styles.input, { minHeight }]}
      />
      <View style={styles.footer}>
        <CharacterCounter length={length} limit={MAX_BODY_LENGTH} />
        {(errorMessage !== null || length < MIN_BODY_LENGTH) && (
          <AppText variant="caption" color={error ? 'error' : 'textMuted'}>
            {errorMessage ?? t('suggestions.minimumLength', LENGTH_LIMITS)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md - FIELD_BORDER_WIDTH },
  input: { maxHeight: MAX_INPUT_HEIGHT, padding: 0, textAlignVertical: 'top' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
