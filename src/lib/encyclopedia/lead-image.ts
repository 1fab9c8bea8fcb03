import noop from 'lodash/noop';

import { runWithTimeout } from '@/src/lib/api/timeout';
import type { AppContextValue } from '@/src/lib/app-context';
import { type Article, ARTICLE_SEARCH } from '@/src/lib/encyclopedia/article-search';
import { normalizeQuery } from '@/src/lib/lookup/normalization';
import type { ResultCache } from '@/src/lib/storage/result-cache';

/** Does nothing if the entry was cleared during the download, or now has another image. */
async function addImageToCacheEntry(
  cache: ResultCache,
  query: string,
  imageUrl: string,
  leadImageDataUrl: string,
): Promise<void> {
  const { tool } = ARTICLE_SEARCH;
  const key = { tool, direction: null, queryNormalized: normalizeQuery(tool, query) };
  const cachedArticle = (await cache.readPayload(key)) as Article | null;
  if (cachedArticle?.imageUrl === imageUrl) {
    await cache.writePayload(key, { ...cachedArticle, leadImageDataUrl });
  }
}

/**
 * Resolves to the lead image as a data URL, or to null if it is unavailable. A downloaded image
 * is stored inside the cache entry of `query`, so it is counted, evicted and cleared with it.
 */
export async function loadLeadImage(
  { provider, cache }: AppContextValue,
  query: string,
  { imageUrl, leadImageDataUrl }: Article,
): Promise<string | null> {
  if (leadImageDataUrl || !imageUrl) {
    return leadImageDataUrl ?? null;
  }
  try {
    const dataUrl = await runWithTimeout((signal) => provider.getImageDataUrl(imageUrl, signal));
    addImageToCacheEntry(cache, query, imageUrl, dataUrl).catch(noop);
    return dataUrl;
  } catch {
    return null;
  }
}
