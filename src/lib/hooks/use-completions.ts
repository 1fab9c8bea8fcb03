import { useEffect, useState } from 'react';

import { scheduleRequest } from '@/src/lib/api/debounced-request';
import { useAppContext } from '@/src/lib/app-context';
import { countCodePoints } from '@/src/lib/code-points';
import { useHistoryEntries } from '@/src/lib/hooks/use-stored-data';
import type { Direction } from '@/src/lib/languages';
import {
  type Completion,
  type CompletionSource,
  hasLoosePrefix,
  mergeCompletions,
} from '@/src/lib/lookup/completions';
import { type LookupRequest, MAX_QUERY_LENGTH_BY_TOOL } from '@/src/lib/lookup/lookup';
import { normalizeQuery } from '@/src/lib/lookup/normalization';

const MIN_PROVIDER_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

interface ProviderResponse extends LookupRequest<Direction | null> {
  terms: string[];
}

/** While the next response is pending, earlier terms stay if they still match the input. */
function selectCurrentTerms(
  response: ProviderResponse | null,
  { query, direction }: LookupRequest<Direction | null>,
): string[] {
  if (response?.direction !== direction) {
    return [];
  }
  return response.terms.filter((term) => response.query === query || hasLoosePrefix(term, query));
}

/** Returns the dropdown's rows for `text`. An empty `text` has none and sends no request. */
export function useCompletions<TDirection extends Direction | null>(
  source: CompletionSource<TDirection>,
  text: string,
  direction: TDirection,
): Completion[] {
  const { provider } = useAppContext();
  const history = useHistoryEntries();
  const [response, setResponse] = useState<ProviderResponse | null>(null);

  const { tool } = source;
  const query = normalizeQuery(tool, text);
  const queryLength = countCodePoints(query);
  const usesProvider =
    queryLength >= MIN_PROVIDER_QUERY_LENGTH && queryLength <= MAX_QUERY_LENGTH_BY_TOOL[tool];

  useEffect(() => {
    if (!usesProvider) {
      return;
    }
    return scheduleRequest(
      DEBOUNCE_MS,
      (signal) => source.fetchCompletions(provider, { query, direction }, signal),
      (terms) => setResponse({ query, direction, terms: terms ?? [] }),
    );
  }, [source, provider, query, direction, usesProvider]);

  const providerTerms = usesProvider ? selectCurrentTerms(response, { query, direction }) : [];
  return mergeCompletions({ tool, direction, queryNormalized: query }, history, providerTerms);
}
