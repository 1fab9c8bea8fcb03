import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { InflectionNote } from '@/src/lib/components/dictionary/inflection-note';
import { createI18n } from '@/src/lib/i18n';

const ABLATIVE_PLURAL = { affix: '-etatik', feature: 'ablative', number: 'plural' };
const ABSOLUTIVE_PLURAL = { affix: '-ak', feature: 'absolutive', number: 'plural' };
const ERGATIVE_SINGULAR = { affix: '-ak', feature: 'ergative', number: 'singular' };

function renderNote(form, headword, morphemeLists, language = 'en') {
  const analyses = morphemeLists.map((morphemes) => ({ morphemes }));
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <InflectionNote headword={headword} inflection={{ form, analyses }} />
    </I18nextProvider>,
  );
}

test('splits a form into its headword and its suffix', () => {
  renderNote('etxeetatik', 'etxe', [[ABLATIVE_PLURAL]]);

  expect(screen.getByText('etxeetatik = etxe + \u2011etatik')).toBeOnTheScreen();
});

test.each([
  ['en', '“from the …”, plural · ablative (nondik)'],
  ['es', '«desde los/las …», plural · ablativo (nondik)'],
  ['fr', '« depuis les … », pluriel · ablatif (nondik)'],
  ['eu', 'abiapuntua, plurala · ablatiboa (nondik)'],
])('explains a suffix in the interface language %s', (language, expected) => {
  renderNote('etxeetatik', 'etxe', [[ABLATIVE_PLURAL]], language);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('omits the article for a case without a number', () => {
  renderNote('bilbotik', 'Bilbo', [[{ affix: '-tik', feature: 'ablative', number: null }]]);

  expect(screen.getByText('“from …” · ablative (nondik)')).toBeOnTheScreen();
});

test('lists each reading of an ambiguous suffix, and an unambiguous one once', () => {
  const genitive = { affix: '-ko', feature: 'local_genitive', number: 'singular' };
  renderNote('mendikoak', 'mendi', [
    [genitive, ABSOLUTIVE_PLURAL],
    [genitive, ERGATIVE_SINGULAR],
  ]);

  expect(screen.getByText('mendikoak = mendi + \u2011ko + \u2011ak')).toBeOnTheScreen();
  expect(screen.getAllByText(/genitive of place/)).toHaveLength(1);
  expect(screen.getByText(/^\u2011ak .* absolutive \(nor\) or .* ergative/)).toBeOnTheScreen();
});

test('shows an equation for each way to split the form', () => {
  const indefinite = { affix: '-k', feature: 'ergative', number: 'indefinite' };
  renderNote('neskak', 'neska', [[ABSOLUTIVE_PLURAL], [indefinite]]);

  expect(screen.getByText('neskak = neska + \u2011ak')).toBeOnTheScreen();
  expect(screen.getByText('neskak = neska + \u2011k')).toBeOnTheScreen();
});

test('names the tense and the persons of a finite verb', () => {
  const agreement = { subject: 'ni', directObject: 'haiek', indirectObject: 'zu' };
  const verb = { affix: null, form: 'dizkizut', feature: 'present', agreement };
  renderNote('dizkizut', 'ukan', [[verb]]);

  expect(screen.getByText('dizkizut is a form of ukan')).toBeOnTheScreen();
  expect(screen.getByText(/present Who: I Whom or what: them To whom: you$/)).toBeOnTheScreen();
});

test.each([
  ['naiz', 'izan', 1],
  ['noa', 'joan', 0],
])('says that %s is a helper verb only if it is an auxiliary', (form, headword, noteCount) => {
  renderNote(form, headword, [
    [{ affix: null, form, feature: 'present', agreement: { subject: 'ni' } }],
  ]);

  expect(screen.queryAllByText(/helper verb/)).toHaveLength(noteCount);
});

test('puts a prefix before the finite verb and a suffix after it', () => {
  renderNote('badagoela', 'egon', [
    [
      { affix: null, form: 'dago', feature: 'present', agreement: { subject: 'hura' } },
      { affix: 'ba-', feature: 'condition_or_affirmation' },
      { affix: '-ela', feature: 'completive' },
    ],
  ]);

  expect(screen.getByText('badagoela = ba- + dago + \u2011ela')).toBeOnTheScreen();
});

test.each([
  ['no analysis', []],
  ['an unknown feature', [[{ affix: '-ren', feature: 'unknown' }]]],
])('names only the headword for a form with %s', (_description, morphemeLists) => {
  renderNote('children', 'child', morphemeLists);

  expect(screen.root).toHaveTextContent('children is a form of child');
});
