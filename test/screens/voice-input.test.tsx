import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { COMPLETION_DELAY_MS, TRANSCRIPT_DELAY_MS } from '@/dev/fake-speech';
import { advanceTime, pressControl, renderApp } from '@/test/app-driver';
import { createTestServices } from '@/test/test-services';

async function startVoiceInput(mode = 'ok') {
  const { speech } = await renderApp();
  speech.mode = mode;
  await pressControl('Voice input');
  return speech;
}

test('the sheet shows the live transcript', async () => {
  await startVoiceInput();

  await advanceTime(TRANSCRIPT_DELAY_MS);

  expect(screen.getByText('Listening in Basque…')).toBeOnTheScreen();
  expect(screen.getByText('eskerrik asko')).toBeOnTheScreen();
});

test('completion fills the field and submits the search', async () => {
  await startVoiceInput();

  await advanceTime(COMPLETION_DELAY_MS);

  expect(screen.getByLabelText('Search in Basque')).toHaveDisplayValue('eskerrik asko');
  expect(screen.getByText('gracias')).toBeOnTheScreen();
});

test.each([
  ['Basque → French', 'eu-ES'],
  ['Spanish → Basque', 'es-ES'],
  ['French → Basque', 'fr-FR'],
  ['English → Basque', 'en-US'],
])('%s listens in %s', async (directionName, locale) => {
  const { speech } = await renderApp();
  const startRecognition = jest.spyOn(speech, 'startRecognition');
  await pressControl(/^Direction: /);
  await pressControl(directionName);

  await pressControl('Voice input');

  expect(startRecognition).toHaveBeenCalledWith(locale, expect.anything());
});

test.each(['/dictionary', '/translator', '/synonyms', '/encyclopedia'])(
  '%s has no microphone button on a device without a recognizer',
  async (url) => {
    const services = createTestServices();
    services.speech.mode = 'recognizerUnavailable';

    await renderApp({ services, url });

    expect(screen.getByTestId('main-pane')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Voice input')).not.toBeOnTheScreen();
  },
);

test('the microphone button returns after the recognizer was temporarily unavailable', async () => {
  const services = createTestServices();
  services.speech.mode = 'recognizerUnavailable';
  await renderApp({ services });
  await pressControl('More');
  services.speech.mode = 'ok';

  await pressControl('Dictionary');

  expect(screen.getByLabelText('Voice input')).toBeOnTheScreen();
});

test('"Open settings" opens the system settings', async () => {
  const speech = await startVoiceInput('permissionDenied');
  const openPermissionSettings = jest.spyOn(speech, 'openPermissionSettings');

  await pressControl('Open settings');

  expect(openPermissionSettings).toHaveBeenCalledTimes(1);
});

test('a device without Basque recognition says so', async () => {
  await startVoiceInput('languageUnsupported');

  await advanceTime(COMPLETION_DELAY_MS);

  expect(screen.getByText('Basque voice input not available on this device')).toBeOnTheScreen();
});

test.each(['noSpeech', 'network'])(
  'after the error %s, another try listens again',
  async (mode) => {
    const speech = await startVoiceInput(mode);
    await advanceTime(COMPLETION_DELAY_MS);

    await pressControl('Try again');

    expect(speech.isListening).toBe(true);
  },
);

test('closing the sheet stops the microphone', async () => {
  const speech = await startVoiceInput();

  await pressControl('Cancel');

  expect(speech.isListening).toBe(false);
});

test('closing the sheet during the permission prompt never starts the microphone', async () => {
  const { speech } = await renderApp();
  jest
    .spyOn(speech, 'requestPermission')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, true)));
  await pressControl('Voice input');

  await pressControl('Cancel');
  await advanceTime(1000);

  expect(speech.isListening).toBe(false);
});

test('leaving the app stops the microphone', async () => {
  const speech = await startVoiceInput();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppStateChange('background'));

  expect(speech.isListening).toBe(false);
});
