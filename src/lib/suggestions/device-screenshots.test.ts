import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceScreenshots } from '@/src/lib/suggestions/device-screenshots';
import { PICKED_IMAGE } from '@/test/test-services';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSelection({ width = 1080, height = 2400, sourceDirectory = Paths.cache } = {}) {
  const sourceFile = new File(sourceDirectory, 'photo.heic');
  const convertedFile = new File(Paths.cache, 'converted.jpg');
  sourceFile.write('HEIC data');
  convertedFile.write(PICKED_IMAGE);
  const saveAsync = jest.fn(async () => ({ uri: convertedFile.uri }));
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: sourceFile.uri }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync }),
  });
  return { sourceFile, convertedFile, saveAsync, resize };
}

test('a picked image is stored as a JPEG file in the document directory', async () => {
  const { saveAsync } = mockSelection();

  const id = await deviceScreenshots.pickImage();

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(await deviceScreenshots.getImageUri(id)).toContain(Paths.document.uri);
  expect(await deviceScreenshots.readImage(id)).toEqual(PICKED_IMAGE);
  expect(await deviceScreenshots.listIds()).toContain(id);
});

test('no temporary copy remains in the cache directory', async () => {
  const { sourceFile, convertedFile } = mockSelection();

  await deviceScreenshots.pickImage();

  expect([sourceFile.exists, convertedFile.exists]).toEqual([false, false]);
});

test('a source outside the cache directory is kept', async () => {
  const { sourceFile } = mockSelection({ sourceDirectory: Paths.document });

  await deviceScreenshots.pickImage();

  expect(sourceFile.exists).toBe(true);
});

test.each([
  [1080, 2400, []],
  [8000, 6000, [[{ width: 2000 }]]],
])('a %i × %i image has the resize calls %j', async (width, height, expectedCalls) => {
  const { resize } = mockSelection({ width, height });

  await deviceScreenshots.pickImage();

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('cancelling the picker resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceScreenshots.pickImage()).toBeNull();
});

test('a deleted image is read as null', async () => {
  mockSelection();
  const id = await deviceScreenshots.pickImage();

  await deviceScreenshots.deleteImage(id);

  expect(await deviceScreenshots.readImage(id)).toBeNull();
});
