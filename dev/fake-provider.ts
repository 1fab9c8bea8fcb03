import { type Provider, ResponseError } from '@/src/lib/api/provider';
import type {
  ArticlePayload,
  CompletionQuery,
  DictionaryEntry,
  SpellingPayload,
  SpellingRequest,
  SuggestionRequest,
  SynonymPayload,
  TranslationPayload,
  TranslationRequest,
} from '@/src/lib/api/types';
import type { Direction } from '@/src/lib/languages';
import {
  ARTICLES,
  ENTRIES_BY_DIRECTION,
  FAKE_SOURCES,
  REPLACEMENTS_BY_WORD,
  SENTENCE_PAIRS,
  SYNONYM_PAYLOADS,
} from '@/dev/fake-records';

export const FAKE_PROVIDER_MODES = ['ok', 'slow', 'timeout', 'refuse', 'unreachable'] as const;
export const SLOW_RESPONSE_MS = 3000;

function requireRecord<T>(record: T | undefined): T {
  if (record === undefined) {
    throw new ResponseError(404, { code: 'not_found', message: 'No canned record matches.' });
  }
  return record;
}

function filterByPrefix(terms: string[], prefix: string): string[] {
  return terms.filter((term) => term.toLowerCase().startsWith(prefix.toLowerCase()));
}

/** Returns canned records. `mode` applies to each call that starts after it is set. */
export class FakeProvider implements Provider {
  readonly receivedSuggestions: SuggestionRequest[] = [];
  readonly screenshotsBySuggestionId = new Map<string, Uint8Array>();

  constructor(public mode: (typeof FAKE_PROVIDER_MODES)[number] = 'ok') {}

  async getDictionaryEntry(query: string, direction: Direction): Promise<DictionaryEntry> {
    await this.simulateRequest();
    const entry = ENTRIES_BY_DIRECTION[direction].find(({ headword }) => headword === query);
    return { ...requireRecord(entry), sources: FAKE_SOURCES };
  }

  async getSynonyms(query: string): Promise<SynonymPayload> {
    await this.simulateRequest();
    const payload = SYNONYM_PAYLOADS.find(({ word }) => word === query);
    return { ...requireRecord(payload), sources: FAKE_SOURCES };
  }

  async getCompletions({ tool, dir = 'eu-es', q }: CompletionQuery): Promise<string[]> {
    await this.simulateRequest();
    const terms =
      tool === 'synonyms'
        ? SYNONYM_PAYLOADS.map(({ word }) => word)
        : ENTRIES_BY_DIRECTION[dir].map(({ headword }) => headword);
    return filterByPrefix(terms, q);
  }

  async translateText({ from, to, text }: TranslationRequest): Promise<TranslationPayload> {
    await this.simulateRequest();
    const target = SENTENCE_PAIRS.find((pair) => pair[from] === text)?.[to] ?? '';
    return { from, to, source: text, target, sources: FAKE_SOURCES };
  }

  async checkSpelling({ text }: SpellingRequest): Promise<SpellingPayload> {
    await this.simulateRequest();
    const misspellings = [...text.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
      const replacements = REPLACEMENTS_BY_WORD.get(word);
      const offsets = { startOffset: index, endOffset: index + word.length };
      return replacements ? [{ word, replacements, ...offsets }] : [];
    });
    return { misspellings };
  }

  async searchArticleTitles(query: string): Promise<string[]> {
    await this.simulateRequest();
    const titles = ARTICLES.map(({ title }) => title);
    return filterByPrefix(titles, query);
  }

  async getArticle(title: string): Promise<ArticlePayload> {
    await this.simulateRequest();
    return requireRecord(ARTICLES.find((article) => article.title === title));
  }

  getImageProxyUrl(imageUrl: string): string {
    return `https://api.invalid/images?url=${encodeURIComponent(imageUrl)}`;
  }

  async getImageDataUrl(): Promise<string> {
    await this.simulateRequest();
    throw new ResponseError(404);
  }

  async sendSuggestion(request: SuggestionRequest): Promise<void> {
    await this.simulateRequest();
    this.receivedSuggestions.push(request);
  }

  async uploadScreenshot(suggestionId: string, image: Uint8Array): Promise<void> {
    await this.simulateRequest();
    this.screenshotsBySuggestionId.set(suggestionId, image);
  }

  private simulateRequest(): Promise<void> {
    switch (this.mode) {
      case 'ok':
        return Promise.resolve();
      case 'slow':
        return new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      case 'timeout':
        return new Promise(() => undefined);
      case 'refuse':
        return Promise.reject(new ResponseError(503));
      case 'unreachable':
        return Promise.reject(new TypeError('fetch failed'));
    }
  }
}
