import type { components, paths } from '@/src/lib/api/schema';

export type Schemas = components['schemas'];

export type DictionaryEntry = Schemas['DictionaryEntry'];
export type Sense = Schemas['DictionaryEntry.Sense'];
export type PartOfSpeech = Schemas['DictionaryEntry.PartOfSpeech'];
export type SynonymPayload = Schemas['SynonymPayload'];
export type SynonymGroup = Schemas['SynonymPayload.SynonymGroup'];
export type TranslationRequest = Schemas['TranslationRequest'];
export type TranslationPayload = Schemas['TranslationPayload'];
export type SpellingRequest = Schemas['SpellingRequest'];
export type SpellingPayload = Schemas['SpellingPayload'];
export type ArticlePayload = Schemas['ArticlePayload'];
export type SuggestionRequest = Schemas['SuggestionRequest'];
export type ErrorResponse = Schemas['HTTPError'];
export type CompletionQuery = paths['/suggest']['get']['parameters']['query'];
