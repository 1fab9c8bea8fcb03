import { router } from 'expo-router';

import { useLinkParams } from '@/src/lib/hooks/use-link-params';
import { type Direction, isDirection } from '@/src/lib/languages';
import type { LookupRequest } from '@/src/lib/lookup/lookup';
import type { Tool } from '@/src/lib/tools';

/** Opens `tool` and runs a search in it, as the link `hitzontzi://{tool}?q=…&dir=…` does. */
export function openSearchLink(tool: Tool, query: string, direction: Direction | null): void {
  router.navigate({ pathname: `/${tool}`, params: { q: query, dir: direction ?? undefined } });
}

/** Calls `onOpen` each time that a search link opens the current screen. */
export function useSearchLink(onOpen: (request: LookupRequest<Direction | null>) => void): void {
  useLinkParams(({ q, dir }) => {
    if (typeof q === 'string') {
      onOpen({ query: q, direction: isDirection(dir) ? dir : null });
    }
  });
}
