import type { DictionaryEntry, SynonymPayload } from '@/src/lib/api/types';
import type { Direction } from '@/src/lib/languages';
import type { CompletionSource } from '@/src/lib/lookup/completions';
import type { LookupDefinition } from '@/src/lib/lookup/lookup';

/** A tool that has a search field. */
export interface SearchDefinition<TDirection extends Direction | null, TPayload extends object>
  extends LookupDefinition<TDirection, TPayload>, CompletionSource<TDirection> {}

export const DICTIONARY_SEARCH: SearchDefinition<Direction, DictionaryEntry> = {
  tool: 'dictionary',
  fetchPayload: (provider, { query, direction }, signal) =>
    provider.getDictionaryEntry(query, direction, signal),
  fetchCompletions: (provider, { query, direction }, signal) =>
    provider.getCompletions({ tool: 'dictionary', dir: direction, q: query }, signal),
  isEmpty: (entry) => entry.senses.length === 0,
};

export const SYNONYM_SEARCH: SearchDefinition<null, SynonymPayload> = {
  tool: 'synonyms',
  fetchPayload: (provider, { query }, signal) => provider.getSynonyms(query, signal),
  fetchCompletions: (provider, { query }, signal) =>
    provider.getCompletions({ tool: 'synonyms', q: query }, signal),
  isEmpty: (payload) => payload.groups.every((group) => group.synonyms.length === 0),
};
