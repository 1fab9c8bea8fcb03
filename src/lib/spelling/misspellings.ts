import uniqBy from 'lodash/uniqBy';

import type { Schemas } from '@/src/lib/api/types';

export type Misspelling = Schemas['SpellingPayload.Misspelling'];

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

export function applyReplacement(
  text: string,
  { startOffset, endOffset }: Misspelling,
  replacement: string,
): string {
  return text.slice(0, startOffset) + replacement + text.slice(endOffset);
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length += 1;
  }
  return length;
}

function containsWholeWord(text: string, { word, startOffset, endOffset }: Misspelling): boolean {
  const adjacentCharacters = text.charAt(startOffset - 1) + text.charAt(endOffset);
  return (
    text.substring(startOffset, endOffset) === word && !WORD_CHARACTER.test(adjacentCharacters)
  );
}

/** Returns the misspellings of `oldText` that one edit left intact, with offsets in `newText`. */
export function rebaseMisspellings(
  misspellings: Misspelling[],
  oldText: string,
  newText: string,
): Misspelling[] {
  const editOffset = getCommonPrefixLength(oldText, newText);
  const shift = newText.length - oldText.length;
  const rebased = misspellings.map((item) =>
    item.endOffset <= editOffset
      ? item
      : { ...item, startOffset: item.startOffset + shift, endOffset: item.endOffset + shift },
  );
  // A deleted occurrence can be shifted onto another occurrence of the same word.
  return uniqBy(
    rebased.filter((item) => containsWholeWord(newText, item)),
    'startOffset',
  );
}
