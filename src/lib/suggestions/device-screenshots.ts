/* eslint-disable @typescript-eslint/require-await -- `async` turns the exceptions of
   expo-file-system's synchronous calls into rejections. */

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { pickJpegImage } from '@/src/lib/suggestions/image-picker';
import type { Screenshots } from '@/src/lib/suggestions/screenshots';

// The system can clear the cache directory at any time. The document directory's path changes with
// iOS app updates, so an id is a file name, never a URI.
const directory = new Directory(Paths.document, 'screenshots');

export const deviceScreenshots: Screenshots = {
  async pickImage() {
    const image = await pickJpegImage();
    if (!image) {
      return null;
    }
    const id = `${randomUUID()}.jpg`;
    directory.create({ idempotent: true });
    await new File(image.uri).move(new File(directory, id));
    // A source in the app's cache is the picker's temporary copy, not the user's original.
    if (image.sourceUri.startsWith(Paths.cache.uri)) {
      new File(image.sourceUri).delete();
    }
    return id;
  },
  getImageUri: async (id) => new File(directory, id).uri,
  async readImage(id) {
    const file = new File(directory, id);
    return file.exists ? file.bytes() : null;
  },
  deleteImage: async (id) => new File(directory, id).delete(),
  listIds: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
};
