import { fireEvent, screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '@/dev/fake-provider';
import { SPELLING_DEBOUNCE_MS } from '@/src/lib/hooks/use-spelling-check';
import { advanceTime, pressControl, renderApp, typeText } from '@/test/app-driver';
import { setAirplaneMode, type TestServices } from '@/test/test-services';

const FIELD = 'Text to translate';
const REPLACEMENT_CHIP = 'Replace etchera with etxera';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp({ url: '/translator' });
});

async function typeAndPause(text: string) {
  await typeText(FIELD, text);
  await advanceTime(SPELLING_DEBOUNCE_MS);
}

test('a tap on a replacement corrects the word', async () => {
  await typeAndPause('😀 Gaur etchera noa.');
  expect(screen.getByText('1 word to check: etchera')).toBeOnTheScreen();

  await pressControl(REPLACEMENT_CHIP);

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('😀 Gaur etxera noa.');
  expect(screen.queryByText(/to check/)).not.toBeOnTheScreen();
});

test('a replacement changes only its own occurrence', async () => {
  await typeAndPause('etchera eta etchera');

  fireEvent.press(screen.getAllByLabelText(REPLACEMENT_CHIP)[1]);

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('etchera eta etxera');
});

test('a second replacement applies before the next check returns', async () => {
  await typeAndPause('etchera cancion');

  await pressControl(REPLACEMENT_CHIP);
  await pressControl('Replace cancion with canción');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('etxera canción');
});

test('an ignored word stays hidden in later checks', async () => {
  await typeAndPause('etchera');

  await pressControl('Ignore etchera');
  await typeAndPause('etchera cancion etchera');

  expect(screen.getByText('1 word to check: cancion')).toBeOnTheScreen();
});

test('misspellings after the third are listed on request', async () => {
  await typeAndPause('etchera '.repeat(5));
  expect(screen.getAllByLabelText(REPLACEMENT_CHIP)).toHaveLength(3);

  await pressControl('Show all');

  expect(screen.getAllByLabelText(REPLACEMENT_CHIP)).toHaveLength(5);
});

test('one request is sent per pause, in the source language', async () => {
  const checkSpelling = jest.spyOn(services.provider, 'checkSpelling');
  await pressControl('Spanish → Basque');

  await typeText(FIELD, 'canc');
  await advanceTime(SPELLING_DEBOUNCE_MS - 1);
  await typeAndPause('cancion');

  const requests = checkSpelling.mock.calls.map(([request]) => request);
  expect(requests).toEqual([{ language: 'es', text: 'cancion' }]);
});

test.each([
  ['blank text', ' '],
  ['text over the limit', 'a'.repeat(2001)],
])('%s is not checked', async (_name, text) => {
  const checkSpelling = jest.spyOn(services.provider, 'checkSpelling');

  await typeAndPause(text);

  expect(checkSpelling).not.toHaveBeenCalled();
});

test('a response for older text is discarded', async () => {
  services.provider.mode = 'slow';
  await typeAndPause('etchera');
  services.provider.mode = 'ok';
  await typeAndPause('cancion');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(screen.getByText('1 word to check: cancion')).toBeOnTheScreen();
});

test('changing the direction discards the misspellings of the other language', async () => {
  await typeAndPause('etchera');

  await pressControl('Spanish → Basque');

  expect(screen.queryByText(/to check/)).not.toBeOnTheScreen();
});

test('a failed check leaves the plain banner', async () => {
  await typeAndPause('etchera');
  setAirplaneMode(services, true);

  await typeAndPause('etchera noa');

  expect(screen.getByText('Results depend on correct spelling.')).toBeOnTheScreen();
  expect(screen.queryByText(/to check/)).not.toBeOnTheScreen();
});

test('a pending check does not delay Translate', async () => {
  jest.spyOn(services.provider, 'checkSpelling').mockReturnValue(new Promise(() => undefined));
  await typeAndPause('Gaur etxera noa.');

  await pressControl('Translate');

  expect(screen.getByText('Hoy voy a casa.')).toBeOnTheScreen();
});
