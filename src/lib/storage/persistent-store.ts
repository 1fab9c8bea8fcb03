import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { parseJson } from '@/src/lib/storage/parse-json';
import { SerialQueue } from '@/src/lib/storage/serial-queue';

interface StorageFormat<T> {
  key: string;
  version: number;
  schema: ZodType<T>;
  defaultValue: T;
}

const versionSchema = z.object({ version: z.number() });

/**
 * A zustand store that is saved under one key as `{version, value}`.
 *
 * Unlike zustand's persist middleware, it never writes before a read has succeeded. Until then,
 * updates apply in memory, and they are replayed on the stored value once it can be read.
 */
export class PersistentStore<T> {
  readonly state: StoreApi<T>;
  isLoaded = false;
  private updatesBeforeLoad: ((value: T) => T)[] = [];
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: StorageFormat<T>,
  ) {
    this.state = createStore(() => format.defaultValue);
  }

  getValue(): T {
    return this.state.getState();
  }

  /** Resolves to false if the stored value could not be read. */
  load(): Promise<boolean> {
    return this.runStorageTask(() => this.readOnce());
  }

  /**
   * Applies `update`, a pure function, to the state immediately and saves the result.
   * Resolves to false if saving failed; the next successful save then includes this update.
   */
  updateValue(update: (value: T) => T): Promise<boolean> {
    if (!this.isLoaded) {
      this.updatesBeforeLoad.push(update);
    }
    this.state.setState(update(this.getValue()), true);
    return this.runStorageTask(async () => {
      await this.readOnce();
      const { key, version } = this.format;
      await this.storage.setItem(key, JSON.stringify({ version, value: this.getValue() }));
    });
  }

  private async runStorageTask(task: () => Promise<void>): Promise<boolean> {
    try {
      await this.queue.runTask(task);
      return true;
    } catch {
      return false;
    }
  }

  private async readOnce(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    let value: T = await this.readStoredValue();
    for (const update of this.updatesBeforeLoad) {
      value = update(value);
    }
    this.updatesBeforeLoad = [];
    this.isLoaded = true;
    this.state.setState(value, true);
  }

  private async readStoredValue(): Promise<T> {
    const { key, version, schema, defaultValue } = this.format;
    const json = await this.storage.getItem(key);
    if (json === null) {
      return defaultValue;
    }
    const document = parseJson(json, z.object({ version: z.literal(version), value: schema }));
    if (document) {
      return document.value;
    }
    const storedVersion = parseJson(json, versionSchema)?.version ?? version;
    if (storedVersion > version) {
      throw new Error(`Key "${key}" has format version ${storedVersion}; expected ${version}.`);
    }
    // A corrupt value never becomes readable, so it is kept under another key.
    await this.storage.setItem(`${key}-corrupt`, json);
    return defaultValue;
  }
}
