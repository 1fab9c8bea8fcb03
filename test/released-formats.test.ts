/** Data exactly as released versions stored it. Add a fixture for a new version; never edit one. */

import { loadAppContext } from '@/src/lib/app-context';
import { createTestServices } from '@/test/test-services';

const ENTRY_ID = 'adb9358a9bd1d701bd6a9c036239362f9e99bf1eee63df35b8c477ef27076c01';
const LOOKUP_KEY = { tool: 'dictionary', direction: 'eu-es', queryNormalized: 'etxe' };

async function loadWithStoredItems(valuesByKey) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  return loadAppContext(services);
}

test('version 1 settings open', async () => {
  const value = {
    defaultDictDirection: 'fr-eu',
    historyLimit: 200,
    lastTab: 'synonyms',
    theme: 'dark',
    language: 'eu',
  };

  const { settings } = await loadWithStoredItems({ settings: { version: 1, value } });

  expect(settings.getValue()).toMatchObject(value);
});

test('a version 1 history opens', async () => {
  const value = [{ ...LOOKUP_KEY, id: 'first', queryDisplay: 'Etxe', searchedAt: 1799366400000 }];

  const { history } = await loadWithStoredItems({ history: { version: 1, value } });

  expect(history.getValue()).toMatchObject(value);
});

test('a version 1 cache entry opens', async () => {
  const { cache } = await loadWithStoredItems({
    [`cache:${ENTRY_ID}`]: {
      version: 1,
      ...LOOKUP_KEY,
      chunkCount: 1,
      payloadJson: '{"headword":"etxe"}',
    },
    [`cache-meta:${ENTRY_ID}`]: {
      version: 1,
      tool: 'dictionary',
      fetchedAt: 1799366400000,
      sizeBytes: 134,
      chunkCount: 1,
    },
  });

  expect(await cache.getUsage()).toMatchObject({ entryCount: 1, sizeBytes: 134 });
  expect(await cache.readPayload(LOOKUP_KEY)).toEqual({ headword: 'etxe' });
});
