import { fromByteArray } from 'base64-js';
import createClient from 'openapi-fetch';
import { z, type ZodType } from 'zod';

import { type Provider, ResponseError } from '@/src/lib/api/provider';
import type { paths } from '@/src/lib/api/schema';
import type { ErrorResponse } from '@/src/lib/api/types';

// A captive portal or a misconfigured proxy can also respond with status 200. The required
// top-level fields distinguish a payload of the API from such a body.
const listSchema = z.array(z.object({}));
const termsSchema = z.array(z.string());
const entrySchema = z.object({ headword: z.string(), senses: listSchema });
const synonymsSchema = z.object({ word: z.string(), groups: listSchema });
const translationSchema = z.object({ source: z.string(), target: z.string() });
const spellingSchema = z.object({ misspellings: listSchema });
const articleSchema = z.object({
  title: z.string(),
  extractHtml: z.string(),
  sections: listSchema,
});
const imageContentTypeSchema = z.string().startsWith('image/');

interface ClientResult<T> {
  data?: T;
  error?: ErrorResponse | string;
  response: Response;
}

function createResponseError({ error, response }: ClientResult<unknown>): ResponseError {
  return new ResponseError(response.status, typeof error === 'object' ? error : null);
}

async function getResponseData<T>(request: Promise<ClientResult<T>>, schema: ZodType): Promise<T> {
  const result = await request;
  if (!result.response.ok) {
    throw createResponseError(result);
  }
  schema.parse(result.data);
  return result.data as T;
}

/** Only status 204 confirms that the API stored the request's body. */
async function confirmDelivery(request: Promise<ClientResult<unknown>>): Promise<void> {
  const result = await request;
  if (result.response.status !== 204) {
    throw createResponseError(result);
  }
}

export function createHttpProvider(baseUrl: string, fetch = globalThis.fetch): Provider {
  const client = createClient<paths>({ baseUrl, fetch });
  return {
    getDictionaryEntry: (q, dir, signal) =>
      getResponseData(
        client.GET('/dictionary', { params: { query: { dir, q } }, signal }),
        entrySchema,
      ),
    getSynonyms: (q, signal) =>
      getResponseData(
        client.GET('/synonyms', { params: { query: { q } }, signal }),
        synonymsSchema,
      ),
    getCompletions: (query, signal) =>
      getResponseData(client.GET('/suggest', { params: { query }, signal }), termsSchema),
    translateText: (body, signal) =>
      getResponseData(client.POST('/translate', { body, signal }), translationSchema),
    checkSpelling: (body, signal) =>
      getResponseData(client.POST('/spelling', { body, signal }), spellingSchema),
    searchArticleTitles: (q, signal) =>
      getResponseData(
        client.GET('/articles/search', { params: { query: { q } }, signal }),
        termsSchema,
      ),
    getArticle: (title, signal) =>
      getResponseData(
        client.GET('/articles/{title}', { params: { path: { title } }, signal }),
        articleSchema,
      ),
    getImageProxyUrl: (url) =>
      `${baseUrl.replace(/\/$/, '')}/images?url=${encodeURIComponent(url)}`,
    async getImageDataUrl(url, signal) {
      const params = { query: { url } };
      const request = client.GET('/images', { params, parseAs: 'arrayBuffer', signal });
      const bytes = new Uint8Array(await getResponseData(request, z.unknown()));
      const contentType = imageContentTypeSchema.parse(
        (await request).response.headers.get('Content-Type'),
      );
      return `data:${contentType};base64,${fromByteArray(bytes)}`;
    },
    sendSuggestion: (body, signal) =>
      confirmDelivery(client.POST('/suggestions', { body, signal })),
    uploadScreenshot: (id, image, signal) =>
      confirmDelivery(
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
