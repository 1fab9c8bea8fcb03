import type { TranslationPayload, TranslationRequest } from '@/src/lib/api/types';
import { countCodePoints } from '@/src/lib/code-points';
import { type LookupDefinition, MAX_QUERY_LENGTH_BY_TOOL } from '@/src/lib/lookup/lookup';

export const TRANSLATOR_DIRECTIONS = ['es-eu', 'eu-es'] as const;
export type TranslatorDirection = (typeof TRANSLATOR_DIRECTIONS)[number];
export type TranslatorLanguage = TranslationRequest['from'];

export const LANGUAGES_BY_DIRECTION = {
  'es-eu': { from: 'es', to: 'eu' },
  'eu-es': { from: 'eu', to: 'es' },
} as const;

export const TRANSLATION_LOOKUP: LookupDefinition<TranslatorDirection, TranslationPayload> = {
  tool: 'translator',
  fetchPayload: (provider, { query, direction }, signal) =>
    provider.translateText({ ...LANGUAGES_BY_DIRECTION[direction], text: query }, signal),
  isEmpty: (payload) => payload.target.trim() === '',
};

export function isTranslatorDirection(value: unknown): value is TranslatorDirection {
  return TRANSLATOR_DIRECTIONS.some((direction) => direction === value);
}

/** Returns whether the server accepts `text` for a translation and for a spelling check. */
export function isValidTranslatorText(text: string): boolean {
  return text.trim() !== '' && countCodePoints(text) <= MAX_QUERY_LENGTH_BY_TOOL.translator;
}
