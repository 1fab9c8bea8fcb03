import { createEntryId } from '@/src/lib/storage/cache-format';
import { CACHE_CAPACITY_BYTES, ResultCache } from '@/src/lib/storage/result-cache';
import { ANDROID_DEFAULT_DATABASE_BYTES, FakeStorage } from '@/test/fake-storage';

function createKey(queryNormalized, tool = 'dictionary', direction = 'eu-es') {
  return { tool, direction, queryNormalized };
}

function createPayload(length, character = 'a') {
  return { text: character.repeat(length) };
}

let storage;
let cache;

beforeEach(() => {
  storage = new FakeStorage();
  cache = new ResultCache(storage);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('reading', () => {
  test('a payload is readable after a restart', async () => {
    await cache.writePayload(createKey('etxe'), { headword: 'etxe' });

    const payload = await new ResultCache(storage).readPayload(createKey('etxe'));

    expect(payload).toEqual({ headword: 'etxe' });
  });

  test.each([
    ['tool', createKey('etxe', 'translator')],
    ['direction', createKey('etxe', 'dictionary', 'eu-fr')],
    ['query', createKey('etxé')],
  ])('another %s is a miss', async (_field, otherKey) => {
    await cache.writePayload(createKey('etxe'), { headword: 'etxe' });

    expect(await cache.readPayload(otherKey)).toBeNull();
  });

  test('a hit on an unchunked entry costs one storage call', async () => {
    await cache.writePayload(createKey('etxe'), { headword: 'etxe' });
    storage.resetStatistics();

    await new ResultCache(storage).readPayload(createKey('etxe'));

    expect(storage.statistics.callCount).toBe(1);
  });

  test.each(['', '{"version":1,"tool":"dictio', 'null', '{"version":1}'])(
    'the corrupt value %p is a miss',
    async (value) => {
      await cache.writePayload(createKey('etxe'), { headword: 'etxe' });
      await storage.setItem(`cache:${await createEntryId(createKey('etxe'))}`, value);

      expect(await cache.readPayload(createKey('etxe'))).toBeNull();
    },
  );
});

describe('large payloads', () => {
  test.each([
    ['ASCII', createPayload(3_000_000)],
    ['three-byte characters', createPayload(1_000_000, '€')],
    ['characters that JSON escapes', createPayload(1_500_000, '"')],
    ['surrogate pairs', createPayload(750_000, '🏠')],
  ])('3 MB of %s can be read back on Android', async (_content, payload) => {
    await cache.writePayload(createKey('large'), payload);

    const storedPayload = await new ResultCache(storage).readPayload(createKey('large'));

    expect(storedPayload.text === payload.text).toBe(true);
  });

  test('an entry with a missing middle chunk is a miss', async () => {
    await cache.writePayload(createKey('large'), createPayload(1_000_000));
    await storage.multiRemove([`cache:${await createEntryId(createKey('large'))}:1`]);

    expect(await cache.readPayload(createKey('large'))).toBeNull();
  });

  test('overwriting a chunked entry with a small one removes its chunks', async () => {
    await cache.writePayload(createKey('large'), createPayload(1_000_000));

    await cache.writePayload(createKey('large'), createPayload(1));

    expect(storage.items.size).toBe(2);
  });

  test('a payload above the capacity evicts nothing', async () => {
    cache = new ResultCache(storage, 1000);
    await cache.writePayload(createKey('small'), createPayload(1));

    await cache.writePayload(createKey('large'), createPayload(1000));

    expect(await cache.readPayload(createKey('small'))).toEqual(createPayload(1));
  });
});

describe('eviction', () => {
  async function listCachedQueries(queries) {
    const payloads = await Promise.all(queries.map((query) => cache.readPayload(createKey(query))));
    return queries.filter((_query, index) => payloads[index] !== null);
  }

  async function writeEntries(...queries) {
    for (const query of queries) {
      await cache.writePayload(createKey(query), createPayload(1000));
    }
  }

  test('the cache fills to 50 MB and stays under it', async () => {
    for (let index = 0; index < 60; index++) {
      await cache.writePayload(createKey(`article ${index}`), createPayload(999_000));
    }

    const usage = await cache.getUsage();

    expect(usage.entryCount).toBe(50);
    expect(usage.sizeBytes).toBeLessThanOrEqual(CACHE_CAPACITY_BYTES);
  });

  test('an overwritten entry becomes the newest', async () => {
    cache = new ResultCache(storage, 2500);

    await writeEntries('first', 'second', 'first', 'third');

    expect(await listCachedQueries(['first', 'second', 'third'])).toEqual(['first', 'third']);
  });

  test('the order of fetching survives a backward clock change and a restart', async () => {
    await writeEntries('first');
    jest.spyOn(Date, 'now').mockReturnValue(0);
    await writeEntries('second');
    cache = new ResultCache(storage, 2500);

    await writeEntries('third');

    expect(await listCachedQueries(['first', 'second', 'third'])).toEqual(['second', 'third']);
  });
});

describe('usage', () => {
  test('sizes are UTF-8 bytes', async () => {
    await cache.writePayload(createKey('etxe'), createPayload(100, 'n'));
    const asciiUsage = await cache.getUsage();

    await cache.writePayload(createKey('etxe'), createPayload(100, 'ñ'));

    expect((await cache.getUsage()).sizeBytes).toBe(asciiUsage.sizeBytes + 100);
  });

  test('a size is attributed to its tool', async () => {
    await cache.writePayload(createKey('etxe', 'synonyms', null), createPayload(100));

    const { sizeBytes, sizeBytesByTool } = await cache.getUsage();

    expect(sizeBytesByTool).toEqual({
      dictionary: 0,
      translator: 0,
      synonyms: sizeBytes,
      encyclopedia: 0,
    });
  });

  test('computing it reads no payload', async () => {
    await cache.writePayload(createKey('etxe'), createPayload(100));
    storage.resetStatistics();

    await new ResultCache(storage).getUsage();

    expect(storage.statistics.readKeys).toEqual([expect.stringMatching(/^cache-meta:/)]);
  });
});

describe('writing', () => {
  test('a write to a filled cache makes one storage call', async () => {
    for (let index = 0; index < 1000; index++) {
      await cache.writePayload(createKey(`word ${index}`), createPayload(100));
    }
    storage.resetStatistics();

    await cache.writePayload(createKey('etxe'), createPayload(100));

    expect(storage.statistics.callCount).toBe(1);
    expect(storage.statistics.writtenBytes).toBeLessThan(600);
  });

  test('a write that a full database rejects leaves no partial entry', async () => {
    storage = new FakeStorage(ANDROID_DEFAULT_DATABASE_BYTES);
    cache = new ResultCache(storage);

    const write = cache.writePayload(createKey('large'), createPayload(7_000_000));

    await expect(write).rejects.toThrow('database or disk is full');
    expect((await cache.getUsage()).entryCount).toBe(0);
    expect(storage.items.size).toBe(0);
  });

  test('clearing removes every cache key, orphans included, and nothing else', async () => {
    await cache.writePayload(createKey('large'), createPayload(1_000_000));
    await storage.setItem('cache:orphan:3', 'chunk');
    await storage.setItem('history', 'entries');

    await cache.clearEntries();

    expect([...storage.items.keys()]).toEqual(['history']);
  });
});
