import { AppState } from 'react-native';

import { ResponseError } from '@/src/lib/api/provider';
import { REQUEST_TIMEOUT_MS } from '@/src/lib/api/timeout';
import { type AppContextValue, loadAppContext } from '@/src/lib/app-context';
import {
  createTestServices,
  PICKED_IMAGE,
  setAirplaneMode,
  type TestServices,
} from '@/test/test-services';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let services: TestServices;
let app: AppContextValue;
let stopSending: (() => void) | undefined;

async function restartSender() {
  stopSending?.();
  jest.clearAllTimers();
  app = await loadAppContext(services);
  stopSending = app.suggestionSender.startSending();
  await jest.advanceTimersByTimeAsync(0);
}

async function submitMessage(draft = {}) {
  await app.suggestions.updateDraft({ body: 'Add verb tables', ...draft });
  await app.suggestions.submitDraft({ ...services.deviceDescription, language: 'eu' });
  app.suggestionSender.sendDueMessages();
  await jest.advanceTimersByTimeAsync(0);
}

async function submitMessageWithScreenshot() {
  await submitMessage({ screenshotId: await services.screenshots.pickImage() });
}

function getMessage() {
  return app.suggestions.getValue().messages[0];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  services = createTestServices();
  await restartSender();
});

test('retries follow after 1, 5 and 30 minutes, and then the status is failed', async () => {
  const attemptMinutes = [];
  jest.spyOn(services.provider, 'sendSuggestion').mockImplementation(async () => {
    attemptMinutes.push(Date.now() / MINUTE_MS);
    throw new ResponseError(503);
  });

  await submitMessage();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(attemptMinutes).toEqual([0, 1, 6, 36]);
  expect(getMessage()).toMatchObject({ status: 'failed', attempts: 4 });
});

test('a request that hangs fails at the timeout', async () => {
  services.provider.mode = 'timeout';
  await submitMessage();
  expect(getMessage().status).toBe('sending');

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getMessage()).toMatchObject({ status: 'queued', attempts: 1 });
});

test('time offline uses no attempt', async () => {
  setAirplaneMode(services, true);
  await submitMessage();

  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(getMessage()).toMatchObject({ status: 'queued', attempts: 0 });
});

test('a disconnection during a request uses no attempt', async () => {
  services.provider.mode = 'timeout';
  await submitMessage();

  setAirplaneMode(services, true);
  setAirplaneMode(services, false);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getMessage()).toMatchObject({ status: 'sent', attempts: 0 });
});

test('reconnection sends the messages oldest first', async () => {
  setAirplaneMode(services, true);
  await submitMessage({ body: 'First message' });
  await submitMessage({ body: 'Second message' });

  setAirplaneMode(services, false);
  await jest.advanceTimersByTimeAsync(0);

  const bodies = services.provider.receivedSuggestions.map(({ body }) => body);
  expect(bodies).toEqual(['First message', 'Second message']);
});

test('a message that a killed app left as sending is sent again', async () => {
  services.provider.mode = 'timeout';
  await submitMessage();
  services.provider.mode = 'ok';

  await restartSender();

  expect(services.provider.receivedSuggestions).toMatchObject([{ id: getMessage().id }]);
});

describe('after a failed attempt', () => {
  beforeEach(async () => {
    services.provider.mode = 'refuse';
    await submitMessage();
    services.provider.mode = 'ok';
  });

  test('the schedule survives a restart', async () => {
    await restartSender();

    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
    expect(getMessage().status).toBe('queued');
    await jest.advanceTimersByTimeAsync(1);
    expect(getMessage().status).toBe('sent');
  });

  test('a new message does not wait for the retry', async () => {
    await submitMessage({ body: 'Second message' });

    expect(services.provider.receivedSuggestions).toMatchObject([{ body: 'Second message' }]);
  });

  test('returning to the foreground sends a retry that became due while timers were suspended', async () => {
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    jest.setSystemTime(MINUTE_MS);

    handleAppStateChange('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getMessage().status).toBe('sent');
  });

  test('setting the clock back does not postpone the retry', async () => {
    jest.setSystemTime(-DAY_MS);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getMessage().status).toBe('sent');
  });
});

test('a screenshot survives a restart, is uploaded and is then deleted', async () => {
  setAirplaneMode(services, true);
  await submitMessageWithScreenshot();
  await restartSender();

  setAirplaneMode(services, false);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.provider.screenshotsBySuggestionId.get(getMessage().id)).toEqual(PICKED_IMAGE);
  expect(await services.screenshots.listIds()).toEqual([]);
});

test('a failed upload is retried without the text', async () => {
  jest.spyOn(services.provider, 'uploadScreenshot').mockRejectedValueOnce(new ResponseError(429));
  await submitMessageWithScreenshot();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(services.provider.screenshotsBySuggestionId.size).toBe(1);
  expect(services.provider.receivedSuggestions).toHaveLength(1);
});

test.each([404, 413, 422])(
  'an upload refused with status %i is not retried',
  async (statusCode) => {
    jest
      .spyOn(services.provider, 'uploadScreenshot')
      .mockRejectedValue(new ResponseError(statusCode));

    await submitMessageWithScreenshot();

    expect(getMessage()).toMatchObject({ status: 'sent', isScreenshotRejected: true });
  },
);

test('a missing screenshot file does not block the text', async () => {
  await submitMessage({ screenshotId: 'missing' });

  expect(getMessage()).toMatchObject({ status: 'sent', isScreenshotRejected: true });
});
