import upperFirst from 'lodash/upperFirst';

import type { Tool } from '@/src/lib/tools';

// Soft hyphens, zero-width characters and direction marks, which pasted text often contains.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const WHITESPACE_OR_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;
const APOSTROPHE_VARIANTS = /[’‘ʼ´]/g;

/** Returns the query as it is displayed: its case and punctuation are unchanged. */
export function cleanQuery(tool: Tool, query: string): string {
  if (tool === 'translator') {
    return query.trim();
  }
  return query
    .replace(FORMAT_CHARACTERS, '')
    .replace(WHITESPACE_OR_CONTROL_CHARACTERS, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the query as it is sent and cached. */
export function normalizeQuery(tool: Tool, query: string): string {
  const cleanedQuery = cleanQuery(tool, query);
  switch (tool) {
    case 'dictionary':
    case 'synonyms':
      return cleanedQuery.toLowerCase().replace(APOSTROPHE_VARIANTS, "'");
    case 'encyclopedia':
      // In a Wikipedia title, only the first letter is case-insensitive.
      return upperFirst(cleanedQuery);
    case 'translator':
      return cleanedQuery;
  }
}
