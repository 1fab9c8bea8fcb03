import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/src/lib/app-context';
import type { Direction } from '@/src/lib/languages';
import {
  type LookupDefinition,
  type LookupRequest,
  type LookupResult,
  runLookup,
} from '@/src/lib/lookup/lookup';
import { showToast } from '@/src/lib/toast';

export interface LookupState<TDirection extends Direction | null, TPayload> {
  request: LookupRequest<TDirection>;
  /** Null while loading. */
  result: LookupResult<TPayload> | null;
}

export interface Lookup<TDirection extends Direction | null, TPayload> {
  /** Null before the first request. */
  state: LookupState<TDirection, TPayload> | null;
  isRefreshing: boolean;
  startLookup: (request: LookupRequest<TDirection>) => void;
  /** Refetches the current result. On failure, the result stays and a toast says so. */
  refreshResult: () => void;
  /** Cancels any lookup in progress and shows `state`. */
  replaceState: (state: LookupState<TDirection, TPayload> | null) => void;
}

/** Holds the state of the latest lookup. Responses to earlier requests are discarded. */
export function useLookup<TDirection extends Direction | null, TPayload extends object>(
  definition: LookupDefinition<TDirection, TPayload>,
): Lookup<TDirection, TPayload> {
  const context = useAppContext();
  const { t } = useTranslation();
  const [state, setState] = useState<LookupState<TDirection, TPayload> | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function replaceState(newState: LookupState<TDirection, TPayload> | null): void {
    controllerRef.current?.abort();
    setIsRefreshing(false);
    setState(newState);
  }

  async function loadResult(request: LookupRequest<TDirection>, isRefresh: boolean): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await runLookup(context, definition, request, { isRefresh, signal });
    if (signal.aborted) {
      return;
    }
    setIsRefreshing(false);
    if (isRefresh && result.status !== 'found') {
      showToast(t('lookup.refreshFailed'));
    } else {
      setState({ request, result });
    }
  }

  function startLookup(request: LookupRequest<TDirection>): void {
    replaceState({ request, result: null });
    void loadResult(request, false);
  }

  function refreshResult(): void {
    if (state?.result?.status === 'found') {
      replaceState(state);
      setIsRefreshing(true);
      void loadResult(state.request, true);
    } else if (state) {
      startLookup(state.request);
    }
  }

  return { state, isRefreshing, startLookup, refreshResult, replaceState };
}
