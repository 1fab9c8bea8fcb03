/** The keys and values of one cache entry, as docs/storage-formats.md describes them. */

import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { type LookupKey, lookupKeySchema } from '@/src/lib/storage/lookup-key';
import { TOOLS } from '@/src/lib/tools';

const FORMAT_VERSION = 1;
// A UTF-16 code unit takes at most 3 bytes, so a chunk stays under 1 MB. Android reads up to 2 MB.
const MAX_CHUNK_LENGTH = 330_000;

export const CHUNK_KEY_PREFIX = 'cache:';
export const METADATA_KEY_PREFIX = 'cache-meta:';

export const cacheMetadataSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  tool: z.enum(TOOLS),
  fetchedAt: z.number(),
  sizeBytes: z.int().positive(),
  chunkCount: z.int().positive(),
});
export type CacheMetadata = z.infer<typeof cacheMetadataSchema>;

/** The value of the first chunk. Each further chunk is the continuation of `payloadJson`. */
export const cachedResultSchema = lookupKeySchema.extend({
  version: z.literal(FORMAT_VERSION),
  chunkCount: z.int().positive(),
  payloadJson: z.string(),
});
type CachedResult = z.infer<typeof cachedResultSchema>;

interface EncodedEntry {
  metadata: CacheMetadata;
  items: [string, string][];
}

export function createEntryId({ tool, direction, queryNormalized }: LookupKey): Promise<string> {
  const text = JSON.stringify([tool, direction, queryNormalized]);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

export function getChunkKey(id: string, chunkIndex: number): string {
  return CHUNK_KEY_PREFIX + (chunkIndex === 0 ? id : `${id}:${chunkIndex}`);
}

export function getEntryKeys(id: string, { chunkCount }: CacheMetadata): string[] {
  return [...range(chunkCount).map((index) => getChunkKey(id, index)), METADATA_KEY_PREFIX + id];
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The first chunk is the last item, so an interrupted write leaves no readable partial entry. */
export function encodeEntry(
  id: string,
  key: LookupKey,
  payload: unknown,
  fetchedAt: number,
): EncodedEntry {
  const [payloadJson = '', ...furtherChunks] = splitIntoChunks(JSON.stringify(payload));
  const chunkCount = 1 + furtherChunks.length;
  const result: CachedResult = { version: FORMAT_VERSION, ...key, chunkCount, payloadJson };
  const values = [JSON.stringify(result), ...furtherChunks];

  const encoder = new TextEncoder();
  const sizeBytes = sumBy(values, (value) => encoder.encode(value).length);
  const metadata: CacheMetadata = {
    version: FORMAT_VERSION,
    tool: key.tool,
    fetchedAt,
    sizeBytes,
    chunkCount,
  };
  const chunkItems = values.map((value, index): [string, string] => [
    getChunkKey(id, index),
    value,
  ]);
  return {
    metadata,
    items: [[METADATA_KEY_PREFIX + id, JSON.stringify(metadata)], ...chunkItems.reverse()],
  };
}
