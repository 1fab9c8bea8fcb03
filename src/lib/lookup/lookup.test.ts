import { ResponseError } from '@/src/lib/api/provider';
import { loadAppContext } from '@/src/lib/app-context';
import { runLookup } from '@/src/lib/lookup/lookup';
import { DICTIONARY_SEARCH } from '@/src/lib/lookup/search-definitions';
import { createTestServices, setAirplaneMode } from '@/test/test-services';

let context;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await loadAppContext(createTestServices());
});

function lookUpWord(query, options) {
  return runLookup(context, DICTIONARY_SEARCH, { query, direction: 'eu-es' }, options);
}

function respondToEveryQuery() {
  jest.spyOn(context.provider, 'getDictionaryEntry').mockImplementation(async (headword) => ({
    headword,
    senses: [{ pos: 'iz.', translations: ['itzulpen'], examples: [] }],
  }));
}

test('a cache hit does not call the provider', async () => {
  await lookUpWord('etxe');
  const getDictionaryEntry = jest.spyOn(context.provider, 'getDictionaryEntry');

  await lookUpWord('etxe');

  expect(getDictionaryEntry).not.toHaveBeenCalled();
});

test.each([
  ['etxe', 'Etxe '],
  ['etxe', 'Etxe\u00a0'],
  ['etxe', 'Etxe\u200b'],
  ['caña', 'can\u0303a'],
  ["aujourd'hui", 'aujourd’hui'],
])('%j and %j share a cache entry and a history entry', async (query, variant) => {
  respondToEveryQuery();
  await lookUpWord(query);
  setAirplaneMode(context, true);

  const result = await lookUpWord(variant);

  expect(result).toMatchObject({ isCached: true, payload: { headword: query } });
  expect(context.history.getValue()).toHaveLength(1);
});

test.each([
  ['papá', 'papa'],
  ['caña', 'cana'],
])('%s and %s have different cache entries', async (query, otherQuery) => {
  respondToEveryQuery();
  await lookUpWord(query);

  const result = await lookUpWord(otherQuery);

  expect(result).toMatchObject({ isCached: false, payload: { headword: otherQuery } });
});

test('a search succeeds if the server responds while the device reports no connection', async () => {
  context.connection.setOffline(true);

  expect(await lookUpWord('etxe')).toMatchObject({ status: 'found' });
});

test('a network error on a connected device is a failure, not the offline state', async () => {
  context.provider.mode = 'unreachable';

  expect(await lookUpWord('etxe')).toEqual({ status: 'failed', reason: 'unreachable' });
});

test.each([
  ['too_many_requests', 429, 'rateLimited'],
  ['database_unavailable', 503, 'serverError'],
])('the error code %s fails with its own reason', async (code, statusCode, reason) => {
  const error = new ResponseError(statusCode, { code, message: '' });
  jest.spyOn(context.provider, 'getDictionaryEntry').mockRejectedValue(error);

  expect(await lookUpWord('etxe')).toEqual({ status: 'failed', reason });
});

test('an entry without senses is not found', async () => {
  const entry = { headword: 'etxe', senses: [] };
  jest.spyOn(context.provider, 'getDictionaryEntry').mockResolvedValue(entry);

  expect(await lookUpWord('etxe')).toMatchObject({ status: 'notFound' });
});

test.each([
  ['ok', 'ezezagun'],
  ['refuse', 'etxe'],
  ['timeout', 'etxe'],
])('an unsuccessful search (%s, %s) writes neither cache nor history', async (mode, query) => {
  context.provider.mode = mode;

  await Promise.all([lookUpWord(query), jest.advanceTimersByTimeAsync(10_000)]);

  expect(context.history.getValue()).toEqual([]);
  expect((await context.cache.getUsage()).entryCount).toBe(0);
});

test('a result is returned even if storage rejects every call', async () => {
  context.storage.rejectsReads = true;
  context.storage.remainingWriteCount = 0;

  expect(await lookUpWord('etxe')).toMatchObject({ status: 'found' });
});

test('a refresh overwrites the cache entry', async () => {
  await lookUpWord('etxe');
  respondToEveryQuery();

  await lookUpWord('etxe', { isRefresh: true });

  const { payload } = await lookUpWord('etxe');
  expect(payload.senses[0].translations).toEqual(['itzulpen']);
});

test.each([
  [200, { status: 'found' }],
  [201, { status: 'failed', reason: 'queryTooLong' }],
])('a query of %i code points gives %j', async (length, expected) => {
  respondToEveryQuery();

  expect(await lookUpWord('🏠'.repeat(length))).toMatchObject(expected);
});
