import { TOOLS } from '@/src/lib/tools';

const SEARCH_LINK_SCHEME = new RegExp(`^[\\w-]+:/+(?=(${TOOLS.join('|')})/?\\?)`);

/**
 * Converts `hitzontzi://{tool}?…` to a path. expo-router percent-decodes the query of a path once,
 * and that of a custom-scheme URL three times, which corrupts "C++" and "AT&T".
 */
export function convertSystemLink({ path }: { path: string }): string {
  return path.replace(SEARCH_LINK_SCHEME, '/');
}
