import noop from 'lodash/noop';

import { type Provider, ResponseError } from '@/src/lib/api/provider';
import { runWithTimeout, TimeoutError } from '@/src/lib/api/timeout';
import type { AppContextValue } from '@/src/lib/app-context';
import { countCodePoints } from '@/src/lib/code-points';
import type { Direction } from '@/src/lib/languages';
import { cleanQuery, normalizeQuery } from '@/src/lib/lookup/normalization';
import type { Tool } from '@/src/lib/tools';

export const MAX_QUERY_LENGTH_BY_TOOL: Record<Tool, number> = {
  dictionary: 200,
  translator: 2000,
  synonyms: 200,
  encyclopedia: 255,
};

export interface LookupRequest<TDirection extends Direction | null> {
  query: string;
  direction: TDirection;
}

/** What differs between the tools in a lookup. */
export interface LookupDefinition<TDirection extends Direction | null, TPayload extends object> {
  tool: Tool;
  /** `request.query` is normalized. */
  fetchPayload(
    provider: Provider,
    request: LookupRequest<TDirection>,
    signal: AbortSignal,
  ): Promise<TPayload>;
  isEmpty(payload: TPayload): boolean;
}

export type FailureReason =
  | 'queryTooLong'
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'modelMissing'
  | 'translationTimeout'
  | 'serverError';

type UnsuccessfulResult =
  | { status: 'notFound'; similarTerms: string[]; oppositeDirection: Direction | null }
  | { status: 'offline' }
  | { status: 'failed'; reason: FailureReason };

export type LookupResult<TPayload> =
  { status: 'found'; payload: TPayload; isCached: boolean } | UnsuccessfulResult;

interface LookupOptions {
  /** Fetches the result even if it is cached. */
  isRefresh?: boolean;
  /** Once aborted, the lookup no longer writes to the history. */
  signal?: AbortSignal;
}

function getFailureReason(error: ResponseError): FailureReason {
  switch (error.body?.code) {
    case 'too_many_requests':
      return 'rateLimited';
    case 'translation_model_missing':
      return 'modelMissing';
    case 'translation_timeout':
      return 'translationTimeout';
    default:
      return 'serverError';
  }
}

async function convertErrorToResult(
  context: AppContextValue,
  error: unknown,
): Promise<UnsuccessfulResult> {
  if (error instanceof ResponseError && error.statusCode === 404) {
    const { similarTerms = [], oppositeDirection = null } = error.body ?? {};
    return { status: 'notFound', similarTerms, oppositeDirection };
  }
  if (error instanceof ResponseError) {
    return { status: 'failed', reason: getFailureReason(error) };
  }
  if (await context.connection.isOffline()) {
    return { status: 'offline' };
  }
  return { status: 'failed', reason: error instanceof TimeoutError ? 'timeout' : 'unreachable' };
}

/** The request is sent regardless of the connection state, which can be wrong. */
async function fetchResult<TDirection extends Direction | null, TPayload extends object>(
  context: AppContextValue,
  definition: LookupDefinition<TDirection, TPayload>,
  request: LookupRequest<TDirection>,
  cancellationSignal?: AbortSignal,
): Promise<LookupResult<TPayload>> {
  try {
    const payload = await runWithTimeout(
      (signal) => definition.fetchPayload(context.provider, request, signal),
      { cancellationSignal },
    );
    return definition.isEmpty(payload)
      ? { status: 'notFound', similarTerms: [], oppositeDirection: null }
      : { status: 'found', payload, isCached: false };
  } catch (error) {
    return convertErrorToResult(context, error);
  }
}

/**
 * The lookup of all four tools: normalize, read the cache, call the provider, write the cache,
 * write the history. It never rejects: a storage failure does not withhold a result.
 */
export async function runLookup<TDirection extends Direction | null, TPayload extends object>(
  context: AppContextValue,
  definition: LookupDefinition<TDirection, TPayload>,
  { query, direction }: LookupRequest<TDirection>,
  { isRefresh = false, signal }: LookupOptions = {},
): Promise<LookupResult<TPayload>> {
  const { tool } = definition;
  const key = { tool, direction, queryNormalized: normalizeQuery(tool, query) };
  if (countCodePoints(key.queryNormalized) > MAX_QUERY_LENGTH_BY_TOOL[tool]) {
    return { status: 'failed', reason: 'queryTooLong' };
  }

  const cachedPayload = isRefresh ? null : await context.cache.readPayload(key).catch(() => null);
  const result: LookupResult<TPayload> = cachedPayload
    ? { status: 'found', payload: cachedPayload as TPayload, isCached: true }
    : await fetchResult(context, definition, { query: key.queryNormalized, direction }, signal);
  if (result.status !== 'found') {
    return result;
  }

  if (!result.isCached) {
    await context.cache.writePayload(key, result.payload).catch(noop);
  }
  if (!signal?.aborted) {
    await context.history.recordSearch(key, cleanQuery(tool, query));
  }
  return result;
}
