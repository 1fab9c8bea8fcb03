import { rebaseMisspellings } from '@/src/lib/spelling/misspellings';

const OLD_TEXT = 'kaicho eta etchera';
const MISSPELLINGS = [
  { word: 'kaicho', startOffset: 0, endOffset: 6, replacements: [] },
  { word: 'etchera', startOffset: 11, endOffset: 18, replacements: [] },
];

test.each([
  ['appended text', 'kaicho eta etchera noa', [0, 11]],
  ['a prepended emoji', '😀 kaicho eta etchera', [3, 14]],
  ['a deletion between the words', 'kaicho etchera', [0, 7]],
  ['a corrected word', 'kaixo eta etchera', [10]],
  ['a deleted word', 'eta etchera', [4]],
  ['a suffix on a word', 'kaicho eta etcherantz', [0]],
  ['a prefix on a word', 'kaicho eta betchera', [0]],
  ['a different text', 'agur', []],
])('rebaseMisspellings handles %s', (_edit, newText, expectedOffsets) => {
  const misspellings = rebaseMisspellings(MISSPELLINGS, OLD_TEXT, newText);

  expect(misspellings.map(({ startOffset }) => startOffset)).toEqual(expectedOffsets);
});

test('deleting one of two adjacent occurrences leaves one misspelling', () => {
  const occurrences = [MISSPELLINGS[0], { ...MISSPELLINGS[0], startOffset: 7, endOffset: 13 }];

  expect(rebaseMisspellings(occurrences, 'kaicho kaicho', 'kaicho')).toEqual([MISSPELLINGS[0]]);
});
