import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/src/lib/hooks/use-back-button';
import { useCompletions } from '@/src/lib/hooks/use-completions';
import { type Lookup, type LookupState, useLookup } from '@/src/lib/hooks/use-lookup';
import type { Direction } from '@/src/lib/languages';
import type { Completion } from '@/src/lib/lookup/completions';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import { normalizeQuery } from '@/src/lib/lookup/normalization';
import type { SearchDefinition } from '@/src/lib/lookup/search-definitions';
import type { Tool } from '@/src/lib/tools';

export interface Search<TDirection extends Direction | null, TPayload> {
  tool: Tool;
  /** The content of the search field, and the selected direction. */
  input: LookupRequest<TDirection>;
  /** Empty while the dropdown is closed. */
  completions: Completion[];
  lookup: Lookup<TDirection, TPayload>;
  /** The results to which Back returns, oldest first. */
  previousStates: LookupState<TDirection, TPayload>[];
  editInput: (input: LookupRequest<TDirection>) => void;
  /** Starts a new search and discards the previous results. */
  submitSearch: (request: LookupRequest<TDirection>) => void;
  /** Searches for a term of the current result, to which Back then returns. */
  followLink: (request: LookupRequest<TDirection>) => void;
  showPreviousResult: () => void;
  clearResults: () => void;
}

/** The state of a search screen: its field, its dropdown and its stack of results. */
export function useSearch<TDirection extends Direction | null, TPayload extends object>(
  definition: SearchDefinition<TDirection, TPayload>,
  initialDirection: TDirection,
): Search<TDirection, TPayload> {
  const [input, setInput] = useState({ query: '', direction: initialDirection });
  const [isEditing, setIsEditing] = useState(false);
  const [previousStates, setPreviousStates] = useState<LookupState<TDirection, TPayload>[]>([]);
  const lookup = useLookup(definition);
  const completions = useCompletions(definition, isEditing ? input.query : '', input.direction);

  function editInput(newInput: LookupRequest<TDirection>): void {
    setInput(newInput);
    setIsEditing(true);
  }

  function finishEditing(newInput: LookupRequest<TDirection>): void {
    Keyboard.dismiss();
    setInput(newInput);
    setIsEditing(false);
  }

  function submitSearch(request: LookupRequest<TDirection>): void {
    if (normalizeQuery(definition.tool, request.query) !== '') {
      setPreviousStates([]);
      finishEditing(request);
      lookup.startLookup(request);
    }
  }

  function followLink(request: LookupRequest<TDirection>): void {
    if (lookup.state?.result?.status === 'found') {
      setPreviousStates([...previousStates, lookup.state]);
    }
    finishEditing(request);
    lookup.startLookup(request);
  }

  function showPreviousResult(): void {
    const previousState = previousStates.at(-1);
    if (previousState) {
      setPreviousStates(previousStates.slice(0, -1));
      finishEditing(previousState.request);
      lookup.replaceState(previousState);
    }
  }

  function clearResults(): void {
    setPreviousStates([]);
    lookup.replaceState(null);
  }

  const isDropdownOpen = completions.length > 0;
  useBackButton(isDropdownOpen, () => setIsEditing(false));
  useBackButton(previousStates.length > 0 && !isDropdownOpen, showPreviousResult);

  return {
    tool: definition.tool,
    input,
    completions,
    lookup,
    previousStates,
    editInput,
    submitSearch,
    followLink,
    showPreviousResult,
    clearResults,
  };
}
