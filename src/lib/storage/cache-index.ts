import chunk from 'lodash/chunk';

import {
  type CacheMetadata,
  cacheMetadataSchema,
  CHUNK_KEY_PREFIX,
  getEntryKeys,
  METADATA_KEY_PREFIX,
} from '@/src/lib/storage/cache-format';
import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { parseJson } from '@/src/lib/storage/parse-json';

// Lookups and rendering run between batches.
const READ_BATCH_SIZE = 500;

/** The metadata of every cache entry, in memory. */
export class CacheIndex {
  /** Iterates in order of `fetchedAt`, oldest first. */
  readonly metadataById = new Map<string, CacheMetadata>();
  sizeBytes = 0;
  newestFetchedAt = 0;

  /** `metadata.fetchedAt` must not be earlier than `newestFetchedAt`. */
  appendEntry(id: string, metadata: CacheMetadata): void {
    this.deleteEntry(id);
    this.metadataById.set(id, metadata);
    this.sizeBytes += metadata.sizeBytes;
    this.newestFetchedAt = metadata.fetchedAt;
  }

  deleteEntry(id: string): void {
    this.sizeBytes -= this.metadataById.get(id)?.sizeBytes ?? 0;
    this.metadataById.delete(id);
  }
}

export async function listCacheKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(
    (key) => key.startsWith(CHUNK_KEY_PREFIX) || key.startsWith(METADATA_KEY_PREFIX),
  );
}

/** Builds the index from the metadata alone, and removes the keys of incomplete entries. */
export async function loadCacheIndex(storage: KeyValueStorage): Promise<CacheIndex> {
  const cacheKeys = await listCacheKeys(storage);
  const metadataKeys = cacheKeys.filter((key) => key.startsWith(METADATA_KEY_PREFIX));
  const orphanedKeys = new Set(cacheKeys);
  const entries: { id: string; metadata: CacheMetadata }[] = [];

  for (const batch of chunk(metadataKeys, READ_BATCH_SIZE)) {
    for (const [metadataKey, json] of await storage.multiGet(batch)) {
      const id = metadataKey.slice(METADATA_KEY_PREFIX.length);
      const metadata = parseJson(json, cacheMetadataSchema);
      if (!metadata) {
        continue;
      }
      const entryKeys = getEntryKeys(id, metadata);
      if (entryKeys.every((key) => orphanedKeys.has(key))) {
        entryKeys.forEach((key) => orphanedKeys.delete(key));
        entries.push({ id, metadata });
      }
    }
  }
  if (orphanedKeys.size > 0) {
    await storage.multiRemove([...orphanedKeys]);
  }

  const index = new CacheIndex();
  entries.sort((first, second) => first.metadata.fetchedAt - second.metadata.fetchedAt);
  entries.forEach(({ id, metadata }) => index.appendEntry(id, metadata));
  return index;
}
