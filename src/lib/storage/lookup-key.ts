import { z } from 'zod';

import { DIRECTIONS } from '@/src/lib/languages';
import { TOOLS } from '@/src/lib/tools';

export const lookupKeySchema = z.object({
  tool: z.enum(TOOLS),
  direction: z.enum(DIRECTIONS).nullable(),
  queryNormalized: z.string(),
});

/** Identifies a search in the cache and in the history. */
export type LookupKey = z.infer<typeof lookupKeySchema>;

export function isSameLookup(first: LookupKey, second: LookupKey): boolean {
  return (
    first.tool === second.tool &&
    first.direction === second.direction &&
    first.queryNormalized === second.queryNormalized
  );
}
