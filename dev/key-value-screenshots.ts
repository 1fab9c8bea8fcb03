import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import type { Screenshots } from '@/src/lib/suggestions/screenshots';
import { toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';

const KEY_PREFIX = 'screenshot:';

/** Stores screenshots as Base64 values, because a browser has no file system. An id is a key. */
export class KeyValueScreenshots implements Screenshots {
  constructor(
    private readonly storage: KeyValueStorage,
    public openPicker: () => Promise<{ base64?: string } | null>,
  ) {}

  async pickImage(): Promise<string | null> {
    const image = await this.openPicker();
    if (!image?.base64) {
      return null;
    }
    const id = `${KEY_PREFIX}${randomUUID()}`;
    await this.storage.setItem(id, image.base64);
    return id;
  }

  async getImageUri(id: string): Promise<string> {
    return `data:image/jpeg;base64,${await this.storage.getItem(id)}`;
  }

  async readImage(id: string): Promise<Uint8Array | null> {
    const base64 = await this.storage.getItem(id);
    return base64 === null ? null : toByteArray(base64);
  }

  deleteImage(id: string): Promise<void> {
    return this.storage.multiRemove([id]);
  }

  async listIds(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }
}
