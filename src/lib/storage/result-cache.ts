import noop from 'lodash/noop';
import range from 'lodash/range';
import { z } from 'zod';

import {
  cachedResultSchema,
  type CacheMetadata,
  createEntryId,
  encodeEntry,
  getChunkKey,
  getEntryKeys,
} from '@/src/lib/storage/cache-format';
import { CacheIndex, listCacheKeys, loadCacheIndex } from '@/src/lib/storage/cache-index';
import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { isSameLookup, type LookupKey } from '@/src/lib/storage/lookup-key';
import { parseJson } from '@/src/lib/storage/parse-json';
import { SerialQueue } from '@/src/lib/storage/serial-queue';
import type { Tool } from '@/src/lib/tools';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const CACHE_CAPACITY_BYTES = 50 * BYTES_PER_MEGABYTE;

export interface CacheUsage {
  entryCount: number;
  sizeBytes: number;
  sizeBytesByTool: Record<Tool, number>;
}

const payloadSchema = z.looseObject({});

/** Fetched results. Entries never expire; above the capacity, the oldest are evicted. */
export class ResultCache {
  private index: CacheIndex | null = null;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly capacityBytes = CACHE_CAPACITY_BYTES,
  ) {}

  /** Resolves to null for a missing or corrupt entry. It neither needs nor waits for the index. */
  async readPayload(key: LookupKey): Promise<object | null> {
    const id = await createEntryId(key);
    const result = parseJson(await this.storage.getItem(getChunkKey(id, 0)), cachedResultSchema);
    if (!result || !isSameLookup(result, key)) {
      return null;
    }
    const furtherKeys = range(1, result.chunkCount).map((index) => getChunkKey(id, index));
    const furtherItems = furtherKeys.length > 0 ? await this.storage.multiGet(furtherKeys) : [];
    const chunks = [result.payloadJson, ...furtherItems.map(([, value]) => value)];
    return chunks.includes(null) ? null : parseJson(chunks.join(''), payloadSchema);
  }

  /** Adds or overwrites an entry. A payload that exceeds the capacity by itself is not stored. */
  writePayload(key: LookupKey, payload: object): Promise<void> {
    return this.runWithIndex(async (index) => {
      const id = await createEntryId(key);
      // Strictly increasing, so that a clock change cannot put a new entry first for eviction.
      const fetchedAt = Math.max(Date.now(), index.newestFetchedAt + 1);
      const { metadata, items } = encodeEntry(id, key, payload, fetchedAt);
      if (metadata.sizeBytes > this.capacityBytes) {
        return;
      }
      await this.removeEntries(index, this.selectEntriesToRemove(index, id, metadata.sizeBytes));
      await this.storage.multiSet(items);
      index.appendEntry(id, metadata);
    });
  }

  getUsage(): Promise<CacheUsage> {
    return this.runWithIndex(({ metadataById, sizeBytes }) => {
      const sizeBytesByTool = { dictionary: 0, translator: 0, synonyms: 0, encyclopedia: 0 };
      for (const metadata of metadataById.values()) {
        sizeBytesByTool[metadata.tool] += metadata.sizeBytes;
      }
      return { entryCount: metadataById.size, sizeBytes, sizeBytesByTool };
    });
  }

  clearEntries(): Promise<void> {
    return this.queue.runTask(async () => {
      this.index = null;
      const keys = await listCacheKeys(this.storage);
      if (keys.length > 0) {
        await this.storage.multiRemove(keys);
      }
      this.index = new CacheIndex();
    });
  }

  /** Loads the index in the background. After a failure, the next write loads it. */
  preloadIndex(): void {
    this.runWithIndex(noop).catch(noop);
  }

  private runWithIndex<T>(task: (index: CacheIndex) => T | Promise<T>): Promise<T> {
    return this.queue.runTask(async () => {
      try {
        this.index ??= await loadCacheIndex(this.storage);
        return await task(this.index);
      } catch (error) {
        // A rejected call can have been applied in part, so the index is rebuilt from storage.
        this.index = null;
        throw error;
      }
    });
  }

  /** Selects what must be removed before `newSizeBytes` are written under `newId`. */
  private selectEntriesToRemove(
    index: CacheIndex,
    newId: string,
    newSizeBytes: number,
  ): [string, CacheMetadata][] {
    const previous = index.metadataById.get(newId);
    // An interrupted overwrite in place would mix the keys of two payloads.
    const entries: [string, CacheMetadata][] = previous ? [[newId, previous]] : [];

    let resultingSizeBytes = index.sizeBytes - (previous?.sizeBytes ?? 0) + newSizeBytes;
    for (const [id, metadata] of index.metadataById) {
      if (resultingSizeBytes <= this.capacityBytes) {
        break;
      }
      if (id !== newId) {
        entries.push([id, metadata]);
        resultingSizeBytes -= metadata.sizeBytes;
      }
    }
    return entries;
  }

  private async removeEntries(
    index: CacheIndex,
    entries: [string, CacheMetadata][],
  ): Promise<void> {
    if (entries.length > 0) {
      await this.storage.multiRemove(
        entries.flatMap(([id, metadata]) => getEntryKeys(id, metadata)),
      );
      entries.forEach(([id]) => index.deleteEntry(id));
    }
  }
}
