import { normalizeQuery } from '@/src/lib/lookup/normalization';

test.each([
  ['case and a trailing space', 'Etxe ', 'etxe'],
  ['a no-break space', 'Etxe\u00a0', 'etxe'],
  ['a zero-width space', 'Etxe\u200b', 'etxe'],
  ['a byte order mark and a line break', '\ufeffetxe\r\n', 'etxe'],
  ['a soft hyphen', 'etxe\u00adbizitza', 'etxebizitza'],
  ['a NUL character', 'etxe\0', 'etxe'],
  ['repeated whitespace', 'eskerrik \t asko', 'eskerrik asko'],
  ['a decomposed ñ', 'can\u0303a', 'caña'],
  ['a typographic apostrophe', 'aujourd’hui', "aujourd'hui"],
])('a dictionary query ignores %s', (_variant, query, expected) => {
  expect(normalizeQuery('dictionary', query)).toBe(expected);
});

test.each(['papá', 'caña'])('a dictionary query keeps the diacritics of %s', (query) => {
  expect(normalizeQuery('dictionary', query)).toBe(query);
});

test('translator text is only trimmed', () => {
  expect(normalizeQuery('translator', ' Kaixo.\n\nZer  moduz? ')).toBe('Kaixo.\n\nZer  moduz?');
});

test('an article title keeps the case of all but its first letter', () => {
  expect(normalizeQuery('encyclopedia', ' euskal  Herria')).toBe('Euskal Herria');
});
