import range from 'lodash/range';

import { mergeCompletions } from '@/src/lib/lookup/completions';

const PREFIX = { tool: 'dictionary', direction: 'eu-es', queryNormalized: 'e' };

function createEntry(queryDisplay, overrides) {
  return { ...PREFIX, queryDisplay, queryNormalized: queryDisplay.toLowerCase(), ...overrides };
}

test('at most 5 history matches precede at most 8 provider terms', () => {
  const history = range(9).map((index) => createEntry(`etxe ${index}`));
  const providerTerms = range(9).map((index) => `egun ${index}`);

  const origins = mergeCompletions(PREFIX, history, providerTerms).map(({ origin }) => origin);

  expect(origins).toEqual([...Array(5).fill('history'), ...Array(8).fill('provider')]);
});

test('a term in both lists appears once, as a history match', () => {
  const completions = mergeCompletions(PREFIX, [createEntry('Etxe')], ['etxe']);

  expect(completions).toEqual([{ term: 'Etxe', origin: 'history' }]);
});

test.each([
  ['another tool', createEntry('etxe', { tool: 'translator' })],
  ['another direction', createEntry('etxe', { direction: 'eu-fr' })],
  ['the input in its middle', createEntry('mendi')],
])('a history entry with %s does not match', (_difference, entry) => {
  expect(mergeCompletions(PREFIX, [entry], [])).toEqual([]);
});

test('empty input has no completions', () => {
  expect(mergeCompletions({ ...PREFIX, queryNormalized: '' }, [createEntry('etxe')], [])).toEqual(
    [],
  );
});
