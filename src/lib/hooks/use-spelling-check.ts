import { useEffect, useState } from 'react';

import { scheduleRequest } from '@/src/lib/api/debounced-request';
import { useAppContext } from '@/src/lib/app-context';
import {
  isValidTranslatorText,
  type TranslatorLanguage,
} from '@/src/lib/lookup/translation-definition';
import { type Misspelling, rebaseMisspellings } from '@/src/lib/spelling/misspellings';

export const SPELLING_DEBOUNCE_MS = 600;

export interface SpellingCheck {
  /** The offsets always refer to the current text. */
  misspellings: Misspelling[];
  /** Hides every occurrence of `word` in this language until the app restarts. */
  ignoreWord: (word: string) => void;
}

/** Checks `text` after each pause in typing. A failed check reports no misspellings. */
export function useSpellingCheck(text: string, language: TranslatorLanguage): SpellingCheck {
  const { provider } = useAppContext();
  const [result, setResult] = useState({ text, language, misspellings: [] as Misspelling[] });
  const [ignoredKeys, setIgnoredKeys] = useState<string[]>([]);

  // Clearing the list on each keystroke would resize the banner and move the input.
  if (result.language !== language) {
    setResult({ text, language, misspellings: [] });
  } else if (result.text !== text) {
    const misspellings = rebaseMisspellings(result.misspellings, result.text, text);
    setResult({ text, language, misspellings });
  }

  useEffect(() => {
    if (!isValidTranslatorText(text)) {
      return;
    }
    return scheduleRequest(
      SPELLING_DEBOUNCE_MS,
      (signal) => provider.checkSpelling({ language, text }, signal),
      (payload) => setResult({ text, language, misspellings: payload?.misspellings ?? [] }),
    );
  }, [provider, text, language]);

  function createKey(word: string): string {
    return `${language}:${word.toLowerCase()}`;
  }

  return {
    misspellings: result.misspellings.filter(({ word }) => !ignoredKeys.includes(createKey(word))),
    ignoreWord: (word) => setIgnoredKeys([...ignoredKeys, createKey(word)]),
  };
}
