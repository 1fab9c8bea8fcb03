import {
  MAX_SENT_COUNT,
  MAX_UNSENT_COUNT,
  SuggestionStore,
} from '@/src/lib/storage/suggestion-store';
import { createTestServices } from '@/test/test-services';

const BODY = 'Add verb tables';
const DEVICE_INFO = { appVersion: '1', operatingSystem: 'iOS 19', model: 'iPad', language: 'eu' };

let services;
let store: SuggestionStore;

async function restartStore() {
  store = new SuggestionStore(services.storage, services.screenshots);
  await store.initialize();
}

async function submitBody(body = BODY) {
  await store.updateDraft({ body });
  return store.submitDraft(DEVICE_INFO);
}

async function attachScreenshot() {
  await store.updateDraft({ screenshotId: await services.screenshots.pickImage() });
}

beforeEach(async () => {
  services = createTestServices();
  await restartStore();
});

test.each([
  [9, 'tooShort'],
  [10, 'queued'],
  [1000, 'queued'],
  [1001, 'tooLong'],
])('a padded body of %i code points is %s', async (length, expectedResult) => {
  expect(await submitBody(` ${'😀'.repeat(length)}\n`)).toBe(expectedResult);
});

test('characters that the server rejects become spaces', async () => {
  await submitBody('Add\0verb\ud800tables\u0085');

  expect(store.getValue().messages[0].body).toBe(BODY);
});

test('a double tap queues one message', async () => {
  await store.updateDraft({ body: BODY });

  await Promise.all([store.submitDraft(DEVICE_INFO), store.submitDraft(DEVICE_INFO)]);

  expect(store.getValue().messages).toHaveLength(1);
});

test('a message cannot be sent before it is saved', async () => {
  await store.updateDraft({ body: BODY });

  const submission = store.submitDraft(DEVICE_INFO);

  expect(store.listQueuedMessages()).toHaveLength(0);
  await submission;
  expect(store.listQueuedMessages()).toHaveLength(1);
});

test('a full queue of the longest messages stays readable and refuses one more', async () => {
  for (let index = 0; index < MAX_UNSENT_COUNT; index += 1) {
    await submitBody('😀'.repeat(1000));
  }
  await restartStore();

  expect(await submitBody()).toBe('queueFull');
  expect(store.getValue().draft.body).toBe(BODY);
});

test('only sent messages are pruned', async () => {
  await submitBody('The oldest message is unsent');
  for (let index = 0; index < 2 * MAX_SENT_COUNT; index += 1) {
    await submitBody();
    await store.updateMessage(store.getValue().messages[0].id, { status: 'sent' });
  }

  expect(store.getValue().messages).toHaveLength(MAX_SENT_COUNT + 1);
  expect(store.listQueuedMessages()).toMatchObject([{ body: 'The oldest message is unsent' }]);
});

test('deleting a message deletes its screenshot', async () => {
  await attachScreenshot();
  await submitBody();

  await store.deleteMessage(store.getValue().messages[0].id);

  expect(await services.screenshots.listIds()).toEqual([]);
});

test('start-up deletes only unreferenced screenshots', async () => {
  await attachScreenshot();
  await services.screenshots.pickImage();

  await restartStore();

  expect(await services.screenshots.listIds()).toEqual([store.getValue().draft.screenshotId]);
});

test('start-up deletes no screenshot while the queue is unreadable', async () => {
  await attachScreenshot();
  services.storage.rejectsReads = true;

  await restartStore();

  expect(await services.screenshots.listIds()).toHaveLength(1);
});

test('format version 1 is readable', async () => {
  const form = { category: 'bug', body: BODY, includeDeviceInfo: true, screenshotId: null };
  const message = {
    ...form,
    id: '4f1c2f0e-7c1d-4b57-9a43-0d6f3b1f6a11',
    deviceInfo: DEVICE_INFO,
    createdAt: 1_800_000_000_000,
    status: 'queued',
    attempts: 1,
    lastFailureAt: 1_800_000_010_000,
    isTextDelivered: false,
    isScreenshotRejected: false,
  };
  const value = { draft: { ...form, isPrefilled: false }, messages: [message] };
  await services.storage.setItem('suggestions', JSON.stringify({ version: 1, value }));

  await restartStore();

  expect(store.getValue()).toEqual(value);
});
