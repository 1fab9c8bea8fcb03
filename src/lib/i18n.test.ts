import { createI18n, selectDeviceLanguage } from '@/src/lib/i18n';

function flattenStrings(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}.${key}`));
}

function loadStrings(language) {
  return flattenStrings(createI18n(language).getResourceBundle(language, 'translation'));
}

function listKeys(language) {
  return loadStrings(language)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(language) {
  const placeholders = loadStrings(language).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map((match) => `${key}: ${match[1]}`),
  );
  // A singular form can spell out its count.
  return new Set(placeholders.filter((placeholder) => !placeholder.endsWith('_one: count')));
}

describe.each(['eu', 'es', 'fr'])('the %s strings', (language) => {
  test('have the same keys as the English ones', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('have the same placeholders as the English ones', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });
});

test('French uses the singular for zero', () => {
  expect(createI18n('fr').t('cache.entryCount', { count: 0 })).toBe('0 résultat enregistré');
});

test("a user's text is interpolated literally", () => {
  const term = '<b>{{term}} $t(common.back) $&';

  expect(createI18n('en').t('search.searchFor', { term })).toBe(`Search for ${term}`);
});

test.each([
  [['eu', 'es'], 'eu'],
  [['ca', 'es', 'en'], 'es'],
  [['de', null], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(selectDeviceLanguage(languageCodes)).toBe(expected);
});
