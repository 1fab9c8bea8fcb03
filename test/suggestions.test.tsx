import { screen } from '@testing-library/react-native';

import { ResponseError } from '@/src/lib/api/provider';
import {
  advanceTime,
  openMoreScreen,
  pressControl,
  renderApp,
  restartApp,
  setWindowSize,
  submitSearch,
  TABLET_LANDSCAPE,
  typeText,
} from '@/test/app-driver';
import { createTestServices, setAirplaneMode } from '@/test/test-services';

const url = '/more/suggestions';
const BODY = 'Add verb tables';

async function sendMessage(body = BODY) {
  await typeText('Message', body);
  await pressControl('Send');
}

async function reportProblem(word: string) {
  await pressControl('Dictionary');
  await submitSearch(word);
  await pressControl('Report a problem');
}

function getField() {
  return screen.getByLabelText('Message');
}

test('Send delivers the category and the text, and no device info by default', async () => {
  const { provider } = await renderApp({ url });
  await pressControl('Bug');

  await sendMessage();

  expect(provider.receivedSuggestions).toEqual([
    { id: expect.any(String), category: 'bug', body: BODY, includeDeviceInfo: false },
  ]);
  expect(screen.getByLabelText(`${BODY}, Sent`)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('');
});

test('a text that is too short gets an error', async () => {
  await renderApp({ url });

  await sendMessage('Kaixo');

  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
});

test('a pasted text that is too long is kept whole and disables Send', async () => {
  await renderApp({ url });

  await typeText('Message', 'a'.repeat(1001));

  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a failed save keeps the text in the form and sends nothing', async () => {
  const { storage, provider } = await renderApp({ url });
  await typeText('Message', BODY);
  storage.remainingWriteCount = 0;

  await pressControl('Send');

  expect(screen.getByText(/^Couldn't save your message/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue(BODY);
  expect(provider.receivedSuggestions).toEqual([]);
});

test('"Include device info" shows exactly what it sends', async () => {
  const { provider, deviceDescription } = await renderApp({ url });
  const expected = { ...deviceDescription, language: 'en' };

  await pressControl('Include device info');
  Object.values(expected).forEach((value) => expect(screen.getByText(value)).toBeOnTheScreen());
  await sendMessage();

  expect(provider.receivedSuggestions[0].deviceInfo).toEqual(expected);
});

test('a picked screenshot has a removable preview', async () => {
  const { screenshots } = await renderApp({ url });
  await pressControl('Attach a screenshot');
  expect(screen.getByLabelText('Attached screenshot')).toBeOnTheScreen();

  await pressControl('Remove the screenshot');

  expect(screen.getByLabelText('Attach a screenshot')).not.toBeChecked();
  expect(await screenshots.listIds()).toEqual([]);
});

test('cancelling the picker leaves the switch off', async () => {
  const { screenshots } = await renderApp({ url });
  screenshots.openPicker = async () => null;

  await pressControl('Attach a screenshot');

  expect(screen.getByLabelText('Attach a screenshot')).not.toBeChecked();
});

test('an unreadable image is reported', async () => {
  const { screenshots } = await renderApp({ url });
  screenshots.openPicker = () => Promise.reject(new Error('Decoding failed'));

  await pressControl('Attach a screenshot');

  expect(screen.getByText(/^Couldn't attach that image/)).toBeOnTheScreen();
});

test.each([
  [422, 'Sent · without the screenshot'],
  [503, 'Queued · next try in 1 min · the text has arrived, but not the screenshot'],
])('after an upload with status %i, the message shows "%s"', async (statusCode, expected) => {
  const { provider } = await renderApp({ url });
  jest.spyOn(provider, 'uploadScreenshot').mockRejectedValue(new ResponseError(statusCode));
  await pressControl('Attach a screenshot');

  await sendMessage();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offline, the message waits for a connection', async () => {
  const services = createTestServices();
  setAirplaneMode(services, true);
  await renderApp({ url, services });

  await sendMessage();

  expect(screen.getByText('Queued · waiting for a connection')).toBeOnTheScreen();
});

describe('a refused message', () => {
  let provider;

  beforeEach(async () => {
    ({ provider } = await renderApp({ url }));
    provider.mode = 'refuse';
    await sendMessage();
  });

  test('counts down to its next attempt', async () => {
    await advanceTime(60_000);
    expect(screen.getByText('Queued · next try in 5 min')).toBeOnTheScreen();

    await advanceTime(120_000);
    expect(screen.getByText('Queued · next try in 3 min')).toBeOnTheScreen();
  });

  test('can be resent after it has failed', async () => {
    await advanceTime(36 * 60_000);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    provider.mode = 'ok';

    await pressControl('Resend');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('is never sent after it is deleted', async () => {
    await pressControl('Delete message');
    await pressControl('Delete');
    provider.mode = 'ok';
    await advanceTime(60_000);

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
    expect(provider.receivedSuggestions).toEqual([]);
  });
});

test.each([
  ['Back', () => pressControl('Back').then(() => openMoreScreen('Suggestions'))],
  ['a restart', (services) => restartApp(services, url)],
  ['a change to two panes', () => setWindowSize(TABLET_LANDSCAPE)],
])('the draft and its screenshot survive %s', async (_name, interruptEditing) => {
  const services = await renderApp({ url });
  await typeText('Message', BODY);
  await pressControl('Attach a screenshot');

  await interruptEditing(services);
  await advanceTime();

  expect(getField()).toHaveDisplayValue(BODY);
  expect(screen.getByLabelText('Attached screenshot')).toBeOnTheScreen();
});

test('"Report a problem" fills in the latest word, its direction and the category', async () => {
  await renderApp();

  await reportProblem('mendi');
  await reportProblem('etxe');

  expect(getField()).toHaveDisplayValue('“etxe” (Basque → Spanish): ');
  expect(screen.getByLabelText('Content')).toBeChecked();
});

test.each([
  ['Cancel', BODY],
  ['Replace', '“etxe” (Basque → Spanish): '],
])('"Report a problem" asks before it replaces typed text: %s', async (answer, expected) => {
  await renderApp({ url });
  await typeText('Message', BODY);

  await reportProblem('etxe');
  await pressControl(answer);

  expect(getField()).toHaveDisplayValue(expected);
  expect(screen.queryByText('Replace your draft?')).not.toBeOnTheScreen();
});

describe('after a problem report is sent', () => {
  beforeEach(async () => {
    await renderApp();
    await reportProblem('etxe');
    await sendMessage();
  });

  test('returning to the tab leaves the form empty', async () => {
    await pressControl('Dictionary');
    await pressControl('More');

    expect(getField()).toHaveDisplayValue('');
  });

  test('the same link fills in the form again', async () => {
    await reportProblem('etxe');

    expect(getField()).toHaveDisplayValue('“etxe” (Basque → Spanish): ');
  });
});
