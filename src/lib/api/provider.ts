import type {
  ArticlePayload,
  CompletionQuery,
  DictionaryEntry,
  ErrorResponse,
  SpellingPayload,
  SpellingRequest,
  SuggestionRequest,
  SynonymPayload,
  TranslationPayload,
  TranslationRequest,
} from '@/src/lib/api/types';
import type { Direction } from '@/src/lib/languages';

/**
 * The app's interface to the server. A call rejects with ResponseError if the server returned an
 * error status. Callers obtain `signal` from runWithTimeout.
 */
export interface Provider {
  getDictionaryEntry(
    query: string,
    direction: Direction,
    signal: AbortSignal,
  ): Promise<DictionaryEntry>;
  getSynonyms(query: string, signal: AbortSignal): Promise<SynonymPayload>;
  getCompletions(query: CompletionQuery, signal: AbortSignal): Promise<string[]>;
  translateText(request: TranslationRequest, signal: AbortSignal): Promise<TranslationPayload>;
  checkSpelling(request: SpellingRequest, signal: AbortSignal): Promise<SpellingPayload>;
  searchArticleTitles(query: string, signal: AbortSignal): Promise<string[]>;
  getArticle(title: string, signal: AbortSignal): Promise<ArticlePayload>;
  /** Returns the URL at which the server proxies the Wikimedia image `imageUrl`. */
  getImageProxyUrl(imageUrl: string): string;
  getImageDataUrl(imageUrl: string, signal: AbortSignal): Promise<string>;
  sendSuggestion(request: SuggestionRequest, signal: AbortSignal): Promise<void>;
  uploadScreenshot(suggestionId: string, image: Uint8Array, signal: AbortSignal): Promise<void>;
}

export class ResponseError extends Error {
  /** `body` is null if the response did not come from the API, such as a proxy's error page. */
  constructor(
    readonly statusCode: number,
    readonly body: ErrorResponse | null = null,
  ) {
    super(`The server responded with status ${statusCode}.`);
  }
}
