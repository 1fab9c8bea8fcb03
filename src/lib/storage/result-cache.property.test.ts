import { Buffer } from 'node:buffer';

import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { ResultCache } from '@/src/lib/storage/result-cache';
import { FakeStorage } from '@/test/fake-storage';

const CAPACITY_BYTES = 1_000_000;
const QUERIES = ['bat', 'bi', 'hiru', 'lau', 'bost', 'sei'];
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };

// The two largest payloads are chunked.
const writeArbitrary = fc.record({
  query: fc.constantFrom(...QUERIES),
  length: fc.constantFrom(10, 150_000, 300_000, 400_000, 700_000),
});

/** Concurrent writes, during which storage can start to fail, optionally followed by a restart. */
const scheduleArbitrary = fc.array(
  fc.record({
    writes: fc.array(writeArbitrary, { minLength: 1, maxLength: 4 }),
    remainingWriteCount: fc.oneof(fc.constant(Infinity), fc.nat(10)),
    restartsAfterwards: fc.boolean(),
  }),
  { minLength: 2, maxLength: 5 },
);

function createKey(queryNormalized) {
  return { tool: 'dictionary', direction: 'eu-es', queryNormalized };
}

async function runSchedule(schedule) {
  const storage = new FakeStorage();
  let cache = new ResultCache(storage, CAPACITY_BYTES);
  const writeLog = [];

  for (const { writes, remainingWriteCount, restartsAfterwards } of schedule) {
    storage.remainingWriteCount = remainingWriteCount;
    await Promise.allSettled(
      writes.map(async ({ query, length }) => {
        const record = { query, sequenceNumber: writeLog.length, isSuccessful: false };
        writeLog.push(record);
        const payload = { sequenceNumber: record.sequenceNumber, text: 'a'.repeat(length) };
        await cache.writePayload(createKey(query), payload);
        record.isSuccessful = true;
      }),
    );
    storage.remainingWriteCount = Infinity;
    cache = restartsAfterwards ? new ResultCache(storage, CAPACITY_BYTES) : cache;
  }
  return { storage, cache, writeLog };
}

function countStoredPayloadBytes(storage) {
  const chunkItems = [...storage.items].filter(([key]) => key.startsWith('cache:'));
  return sumBy(chunkItems, ([, value]) => Buffer.byteLength(value));
}

function assertProperty(predicate) {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) =>
    predicate(await runSchedule(schedule)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('the stored payloads never exceed the capacity', () =>
  assertProperty(({ storage }) => {
    expect(countStoredPayloadBytes(storage)).toBeLessThanOrEqual(CAPACITY_BYTES);
  }));

test('the reported size covers every stored byte, so eviction can reach it', () =>
  assertProperty(async ({ storage, cache }) => {
    expect((await cache.getUsage()).sizeBytes).toBe(countStoredPayloadBytes(storage));
  }));

test('the reported count equals the number of readable entries', () =>
  assertProperty(async ({ cache }) => {
    const { entryCount } = await cache.getUsage();

    const payloads = await Promise.all(QUERIES.map((query) => cache.readPayload(createKey(query))));

    expect(payloads.filter(Boolean)).toHaveLength(entryCount);
  }));

test('the remaining entries are the most recently written ones', () =>
  assertProperty(async ({ cache, writeLog }) => {
    const finalWrites = writeLog
      .filter((write) => write === writeLog.findLast(({ query }) => query === write.query))
      .filter((write) => write.isSuccessful);

    const payloads = await Promise.all(
      finalWrites.map(({ query }) => cache.readPayload(createKey(query))),
    );

    const remainingNumbers = payloads.filter(Boolean).map((payload) => payload.sequenceNumber);
    const newestWrites = finalWrites.slice(finalWrites.length - remainingNumbers.length);
    expect(remainingNumbers).toEqual(newestWrites.map((write) => write.sequenceNumber));
  }));
