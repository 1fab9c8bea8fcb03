import uniqBy from 'lodash/uniqBy';

import type { Provider } from '@/src/lib/api/provider';
import type { Direction } from '@/src/lib/languages';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import { normalizeQuery } from '@/src/lib/lookup/normalization';
import type { HistoryEntry } from '@/src/lib/storage/history-store';
import type { LookupKey } from '@/src/lib/storage/lookup-key';
import type { Tool } from '@/src/lib/tools';

const MAX_HISTORY_COMPLETIONS = 5;
const MAX_PROVIDER_COMPLETIONS = 8;

export interface Completion {
  term: string;
  origin: 'history' | 'provider';
}

export interface CompletionSource<TDirection extends Direction | null> {
  tool: Tool;
  /** `request.query` is normalized. */
  fetchCompletions(
    provider: Provider,
    request: LookupRequest<TDirection>,
    signal: AbortSignal,
  ): Promise<string[]>;
}

function removeCaseAndDiacritics(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mn}/gu, '');
}

/** Tests for a prefix as the provider does, ignoring case and diacritics. */
export function hasLoosePrefix(term: string, prefix: string): boolean {
  return removeCaseAndDiacritics(term).startsWith(removeCaseAndDiacritics(prefix));
}

/** Returns the terms of the same tool and direction that start with `prefix.queryNormalized`. */
export function findHistoryTerms(history: HistoryEntry[], prefix: LookupKey): string[] {
  const lowercasePrefix = prefix.queryNormalized.toLowerCase();
  return history
    .filter((entry) => entry.tool === prefix.tool && entry.direction === prefix.direction)
    .filter((entry) => entry.queryNormalized.toLowerCase().startsWith(lowercasePrefix))
    .map((entry) => entry.queryDisplay);
}

/** Lists history matches, then provider terms. A term in both appears once, as a history match. */
export function mergeCompletions(
  prefix: LookupKey,
  history: HistoryEntry[],
  providerTerms: string[],
): Completion[] {
  if (prefix.queryNormalized === '') {
    return [];
  }
  const completions = [
    ...findHistoryTerms(history, prefix)
      .slice(0, MAX_HISTORY_COMPLETIONS)
      .map((term): Completion => ({ term, origin: 'history' })),
    ...providerTerms
      .slice(0, MAX_PROVIDER_COMPLETIONS)
      .map((term): Completion => ({ term, origin: 'provider' })),
  ];
  return uniqBy(completions, ({ term }) => normalizeQuery(prefix.tool, term));
}
