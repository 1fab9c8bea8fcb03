import { fromByteArray } from 'base64-js';
import createClient from 'openapi-fetch';

import { type Provider, ResponseError } from '@/src/lib/api/provider';
import type { paths } from '@/src/lib/api/schema';
import type { ErrorResponse } from '@/src/lib/api/types';

interface ClientResult<T> {
  data?: T;
  error?: ErrorResponse | string;
  response: Response;
}

async function getResponseData<T>(request: Promise<ClientResult<T>>): Promise<T> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new ResponseError(response.status, typeof error === 'object' ? error : null);
  }
  return data as T;
}

export function createHttpProvider(baseUrl: string, fetch = globalThis.fetch): Provider {
  const client = createClient<paths>({ baseUrl, fetch });
  return {
    getDictionaryEntry: (q, dir, signal) =>
      getResponseData(client.GET('/dictionary', { params: { query: { dir, q } }, signal })),
    getSynonyms: (q, signal) =>
      getResponseData(client.GET('/synonyms', { params: { query: { q } }, signal })),
    getCompletions: (query, signal) =>
      getResponseData(client.GET('/suggest', { params: { query }, signal })),
    translateText: (body, signal) => getResponseData(client.POST('/translate', { body, signal })),
    checkSpelling: (body, signal) => getResponseData(client.POST('/spelling', { body, signal })),
    searchArticleTitles: (q, signal) =>
      getResponseData(client.GET('/articles/search', { params: { query: { q } }, signal })),
    getArticle: (title, signal) =>
      getResponseData(client.GET('/articles/{title}', { params: { path: { title } }, signal })),
    getImageProxyUrl: (url) =>
      `${baseUrl.replace(/\/$/, '')}/images?url=${encodeURIComponent(url)}`,
    async getImageDataUrl(url, signal) {
      const params = { query: { url } };
      const request = client.GET('/images', { params, parseAs: 'arrayBuffer', signal });
      const bytes = new Uint8Array(await getResponseData(request));
      const contentType = (await request).response.headers.get('Content-Type');
      return `data:${contentType};base64,${fromByteArray(bytes)}`;
    },
    sendSuggestion: (body, signal) =>
      getResponseData(client.POST('/suggestions', { body, signal })),
    uploadScreenshot: (id, image, signal) =>
      getResponseData(
        client.PUT('/suggestions/{id}/screenshot', {
          params: { path: { id } },
          headers: { 'Content-Type': 'application/octet-stream' },
          body: image,
          bodySerializer: (body) => body,
          signal,
        }),
      ),
  };
}
