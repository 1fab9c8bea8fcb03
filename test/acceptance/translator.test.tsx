import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { COMPLETION_DELAY_MS } from '@/dev/fake-speech';
import { ResponseError } from '@/src/lib/api/provider';
import { LIGHT_COLORS } from '@/src/lib/theme/colors';
import {
  advanceTime,
  openMoreScreen,
  pressControl,
  pullToRefresh,
  renderApp,
  restartApp,
  setWindowSize,
  TABLET_LANDSCAPE,
  typeText,
} from '@/test/app-driver';
import { setAirplaneMode, type TestServices } from '@/test/test-services';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FIELD = 'Text to translate';
const GREETING = { eu: 'Kaixo, zer moduz?', es: 'Hola, ¿qué tal?' };
const STALE_NOTICE = 'Out of date. Translate again.';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp({ url: '/translator' });
});

async function translateText(text: string) {
  await typeText(FIELD, text);
  await pressControl('Translate');
}

function mockTranslation(fields: object) {
  const payload = { from: 'eu', to: 'es', source: '', target: 'Traducción', ...fields } as const;
  jest.spyOn(services.provider, 'translateText').mockResolvedValue(payload);
}

async function speakPhrase() {
  await pressControl('Voice input');
  await advanceTime(COMPLETION_DELAY_MS);
}

test('acceptance 6: Translate shows the Spanish text, and Copy puts it on the clipboard', async () => {
  await translateText(GREETING.eu);
  await pressControl('Copy');

  expect(screen.getByText(GREETING.es)).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(GREETING.es);
  expect(screen.getByText('Translation copied')).toBeOnTheScreen();
});

test('acceptance 7: 2,001 characters turn the counter red and disable Translate', async () => {
  await typeText(FIELD, 'a'.repeat(2001));

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('a'.repeat(2001));
  expect(screen.getByText('2,001 / 2,000')).toHaveStyle({ color: LIGHT_COLORS.error });
  expect(screen.getByLabelText('Translate')).toBeDisabled();
});

test('2,000 emoji are within the limit', async () => {
  await typeText(FIELD, '😀'.repeat(2000));

  expect(screen.getByLabelText('Translate')).toBeEnabled();
});

test('blank input disables Translate', async () => {
  await typeText(FIELD, ' \n ');

  expect(screen.getByLabelText('Translate')).toBeDisabled();
});

test('a failed copy is reported', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValueOnce(false);
  await translateText(GREETING.eu);

  await pressControl('Copy');

  expect(screen.getByText("Couldn't copy the translation")).toBeOnTheScreen();
});

test('the toggle changes the direction and keeps the text', async () => {
  await typeText(FIELD, GREETING.es);

  await pressControl('Spanish → Basque');
  await pressControl('Translate');

  expect(screen.getByText(GREETING.eu)).toBeOnTheScreen();
});

test.each([
  ['text', () => typeText(FIELD, 'Kaixo')],
  ['direction', () => pressControl('Spanish → Basque')],
])('the output is stale after the %s changes', async (_name, changeInput) => {
  await translateText(GREETING.eu);

  await changeInput();

  expect(screen.getByText(STALE_NOTICE)).toBeOnTheScreen();
  expect(screen.getByText(GREETING.es)).toHaveStyle({ color: LIGHT_COLORS.textMuted });
});

test('trailing whitespace does not make the output stale', async () => {
  await translateText(GREETING.eu);

  await typeText(FIELD, `${GREETING.eu} `);

  expect(screen.queryByText(STALE_NOTICE)).not.toBeOnTheScreen();
});

test('a glossary row opens its word in the Dictionary', async () => {
  mockTranslation({ glossary: [{ word: 'Etxe', headword: 'etxe', translation: 'casa' }] });
  await translateText('Etxe bat');

  await pressControl('Etxe (etxe): casa. Open in Dictionary');

  expect(screen).toHavePathname('/dictionary');
  expect(screen.getByText('Etxe handia')).toBeOnTheScreen();
});

test('a recent translation opens offline with the cached badge', async () => {
  await translateText(GREETING.eu);
  setAirplaneMode(services, true);
  await restartApp(services, '/translator');

  await pressControl(`${GREETING.eu}, from history`);

  expect(screen.getByText(GREETING.es)).toBeOnTheScreen();
  expect(screen.getByText('cached')).toBeOnTheScreen();
});

test('a history entry restores its whole text and its direction', async () => {
  const text = `¿100% & más?\n${'Hola. '.repeat(300)}Adiós.`;
  mockTranslation({ target: 'Itzulpena' });
  await pressControl('Spanish → Basque');
  await translateText(text);
  await restartApp(services);

  await openMoreScreen('History');
  await pressControl(/, Translator · /);

  expect(screen.getByLabelText(FIELD)).toHaveProp('value', text);
  expect(screen.getByLabelText('Spanish → Basque')).toBeChecked();
  expect(screen.getByText('Itzulpena')).toBeOnTheScreen();
});

test('pulling down refetches the translation', async () => {
  await translateText(GREETING.eu);
  mockTranslation({ target: 'Hola, ¿cómo estás?' });

  await pullToRefresh();

  expect(screen.getByText('Hola, ¿cómo estás?')).toBeOnTheScreen();
});

test('a transcript replaces submitted text and is translated', async () => {
  await translateText(GREETING.eu);

  await speakPhrase();

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('eskerrik asko');
  expect(screen.getByText('gracias')).toBeOnTheScreen();
});

test('a transcript is appended to unsubmitted text', async () => {
  await typeText(FIELD, 'Ondo,');

  await speakPhrase();

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Ondo, eskerrik asko');
});

test('an empty translation asks for a spelling check', async () => {
  await translateText('xqz');

  expect(screen.getByText("Couldn't translate; check spelling")).toBeOnTheScreen();
});

test.each([
  [503, 'translation_model_missing', /^Machine translation isn't set up/],
  [503, 'translation_timeout', /^Translating took too long/],
  [429, 'too_many_requests', /^Too many requests/],
])('status %i with the code %s names the cause', async (statusCode, code, expectedMessage) => {
  const error = new ResponseError(statusCode, { code, message: '' });
  jest.spyOn(services.provider, 'translateText').mockRejectedValue(error);

  await translateText(GREETING.eu);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Retry translates after the connection returns', async () => {
  setAirplaneMode(services, true);
  await translateText(GREETING.eu);
  setAirplaneMode(services, false);

  await pressControl('Retry');

  expect(screen.getByText(GREETING.es)).toBeOnTheScreen();
});

test('rotating a tablet puts the input and the output side by side', async () => {
  await translateText(GREETING.eu);

  setWindowSize(TABLET_LANDSCAPE);

  expect(within(screen.getByTestId('side-pane')).getByDisplayValue(GREETING.eu)).toBeOnTheScreen();
  expect(within(screen.getByTestId('main-pane')).getByText(GREETING.es)).toBeOnTheScreen();
});
