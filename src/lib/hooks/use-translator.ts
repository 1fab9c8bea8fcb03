import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { TranslationPayload } from '@/src/lib/api/types';
import { type Lookup, useLookup } from '@/src/lib/hooks/use-lookup';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import {
  isValidTranslatorText,
  TRANSLATION_LOOKUP,
  type TranslatorDirection,
} from '@/src/lib/lookup/translation-definition';

type TranslatorInput = LookupRequest<TranslatorDirection>;

export interface Translator {
  /** The content of the text field, and the selected direction. */
  input: TranslatorInput;
  lookup: Lookup<TranslatorDirection, TranslationPayload>;
  /** Whether the lookup's request matches `input`. If not, its result is stale. */
  isInputSubmitted: boolean;
  /** True from when the text field gains focus until the next submission. */
  isEditing: boolean;
  startEditing: () => void;
  editInput: (changes: Partial<TranslatorInput>) => void;
  /** Sets the input, and translates it if it is valid. */
  submitInput: (input: TranslatorInput) => void;
  submitTranscript: (transcript: string) => void;
  refreshResult: () => void;
  clearInput: () => void;
}

/** The state of the Translator screen: its input and its result. */
export function useTranslator(): Translator {
  const [input, setInput] = useState<TranslatorInput>({ query: '', direction: 'eu-es' });
  const [isEditing, setIsEditing] = useState(false);
  const lookup = useLookup(TRANSLATION_LOOKUP);
  const request = lookup.state?.request;
  const isTextSubmitted = request?.query.trim() === input.query.trim();
  const isInputSubmitted = isTextSubmitted && request.direction === input.direction;

  function editInput(changes: Partial<TranslatorInput>): void {
    setInput({ ...input, ...changes });
  }

  function submitInput(newInput: TranslatorInput): void {
    setInput(newInput);
    if (isValidTranslatorText(newInput.query)) {
      Keyboard.dismiss();
      setIsEditing(false);
      lookup.startLookup(newInput);
    }
  }

  /** Unsubmitted text is not in the history, so a transcript is appended to it. */
  function submitTranscript(transcript: string): void {
    const draft = isTextSubmitted ? '' : input.query.trimEnd();
    submitInput({ ...input, query: draft === '' ? transcript : `${draft} ${transcript}` });
  }

  function refreshResult(): void {
    if (isInputSubmitted) {
      lookup.refreshResult();
    } else {
      submitInput(input);
    }
  }

  function clearInput(): void {
    editInput({ query: '' });
    lookup.replaceState(null);
  }

  return {
    input,
    lookup,
    isInputSubmitted,
    isEditing,
    startEditing: () => setIsEditing(true),
    editInput,
    submitInput,
    submitTranscript,
    refreshResult,
    clearInput,
  };
}
