import { Buffer } from 'node:buffer';

import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';

export const ANDROID_DEFAULT_DATABASE_BYTES = 6 * 1024 * 1024;
/** What plugins/with-async-storage-size.js configures. */
const CONFIGURED_DATABASE_BYTES = 160 * 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2_000_000;

function countItemBytes(key: string, value: string | undefined) {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** AsyncStorage with Android's two size limits, call statistics and failure injection. */
export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  statistics = { callCount: 0, readBytes: 0, writtenBytes: 0, readKeys: [] as string[] };
  rejectsReads = false;
  /** After this many keys are set or removed, writes reject, even in the middle of a call. */
  remainingWriteCount = Infinity;
  databaseBytes = 0;

  constructor(private readonly maxDatabaseBytes = CONFIGURED_DATABASE_BYTES) {}

  resetStatistics() {
    this.statistics = { callCount: 0, readBytes: 0, writtenBytes: 0, readKeys: [] };
  }

  async getItem(key: string) {
    return (await this.multiGet([key]))[0][1];
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async getAllKeys() {
    this.startRead();
    const keys = [...this.items.keys()];
    this.statistics.readBytes += keys.reduce((total, key) => total + key.length, 0);
    return keys;
  }

  async multiGet(keys: readonly string[]) {
    this.startRead();
    return keys.map((key) => {
      const value = this.items.get(key);
      const sizeBytes = countItemBytes(key, value);
      if (sizeBytes > MAX_READABLE_VALUE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      this.statistics.readBytes += sizeBytes;
      this.statistics.readKeys.push(key);
      return [key, value ?? null] as const;
    });
  }

  async multiSet(items: [string, string][]) {
    this.statistics.callCount += 1;
    // Like native storage, the conversion to UTF-8 corrupts an unpaired surrogate.
    items.forEach(([key, value]) => this.writeItem(key, Buffer.from(value).toString()));
  }

  async multiRemove(keys: readonly string[]) {
    this.statistics.callCount += 1;
    keys.forEach((key) => this.writeItem(key, undefined));
  }

  private startRead() {
    this.statistics.callCount += 1;
    if (this.rejectsReads) {
      throw new Error('Injected read failure');
    }
  }

  private writeItem(key: string, value: string | undefined) {
    if (this.remainingWriteCount <= 0) {
      throw new Error('Injected write failure');
    }
    const sizeBytes = countItemBytes(key, value);
    const databaseBytes = this.databaseBytes + sizeBytes - countItemBytes(key, this.items.get(key));
    if (databaseBytes > this.maxDatabaseBytes) {
      throw new Error('database or disk is full');
    }
    this.remainingWriteCount -= 1;
    this.databaseBytes = databaseBytes;
    this.statistics.writtenBytes += sizeBytes;
    if (value === undefined) {
      this.items.delete(key);
    } else {
      this.items.set(key, value);
    }
  }
}
