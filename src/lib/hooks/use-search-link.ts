import { router, useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { type Direction, isDirection } from '@/src/lib/languages';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import type { Tool } from '@/src/lib/tools';

interface SearchParams {
  q?: unknown;
  dir?: unknown;
}

/** Opens `tool` and runs a search in it, as the link `hitzontzi://{tool}?q=…&dir=…` does. */
export function openSearchLink(tool: Tool, query: string, direction: Direction | null): void {
  router.navigate({ pathname: `/${tool}`, params: { q: query, dir: direction ?? undefined } });
}

/** Calls `onOpen` each time that a search link opens the current screen. */
export function useSearchLink(onOpen: (request: LookupRequest<Direction | null>) => void): void {
  // useLocalSearchParams would percent-decode the values a second time.
  const { q, dir }: SearchParams = useRoute().params ?? {};
  const navigation = useNavigation<{ setParams: (params: SearchParams) => void }>();
  const handleOpen = useEffectEvent(onOpen);

  useEffect(() => {
    if (typeof q === 'string') {
      handleOpen({ query: q, direction: isDirection(dir) ? dir : null });
      // Without this, opening the same link again would not change the parameters.
      navigation.setParams({ q: undefined, dir: undefined });
    }
  }, [q, dir, navigation]);
}
