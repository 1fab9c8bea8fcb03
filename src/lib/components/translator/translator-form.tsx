import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/lib/components/button';
import { ScrollAnchor } from '@/src/lib/components/layout/scroll-anchor';
import { SegmentedControl } from '@/src/lib/components/segmented-control';
import { SourceTextField } from '@/src/lib/components/translator/source-text-field';
import {
  COLLAPSED_ROW_COUNT,
  SpellingBanner,
} from '@/src/lib/components/translator/spelling-banner';
import type { SpellingCheck } from '@/src/lib/hooks/use-spelling-check';
import type { Translator } from '@/src/lib/hooks/use-translator';
import { formatDirection } from '@/src/lib/i18n';
import {
  isValidTranslatorText,
  LANGUAGES_BY_DIRECTION,
  TRANSLATOR_DIRECTIONS,
} from '@/src/lib/lookup/translation-definition';
import { applyReplacement } from '@/src/lib/spelling/misspellings';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props {
  translator: Translator;
  spellingCheck: SpellingCheck;
}

export function TranslatorForm({ translator, spellingCheck }: Props): ReactNode {
  const { t } = useTranslation();
  const { input, editInput } = translator;
  const bannerRowCount = Math.min(spellingCheck.misspellings.length, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SegmentedControl
        title={t('dictionary.direction')}
        options={TRANSLATOR_DIRECTIONS}
        selectedOption={input.direction}
        getOptionLabel={(direction) => formatDirection(t, direction)}
        onSelect={(direction) => editInput({ direction })}
      />
      <SpellingBanner
        misspellings={spellingCheck.misspellings}
        onReplace={(misspelling, replacement) =>
          editInput({ query: applyReplacement(input.query, misspelling, replacement) })
        }
        onIgnore={spellingCheck.ignoreWord}
      />
      <ScrollAnchor
        isActive={translator.isEditing}
        scrollKey={bannerRowCount}
        style={styles.fieldAndButton}
      >
        <SourceTextField
          language={LANGUAGES_BY_DIRECTION[input.direction].from}
          text={input.query}
          onChangeText={(query) => editInput({ query })}
          onTranscript={translator.submitTranscript}
          onClear={translator.clearInput}
          onFocus={translator.startEditing}
        />
        <Button
          label={t('translator.translate')}
          isDisabled={!isValidTranslatorText(input.query)}
          onPress={() => translator.submitInput(input)}
        />
      </ScrollAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  fieldAndButton: { gap: SPACING.sm },
});
