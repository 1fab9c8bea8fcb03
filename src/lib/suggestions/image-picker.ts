import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// At this size and quality, any image is within the server's limits and screen text stays legible.
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.8;

interface PickedImage extends ImageResult {
  /** The file that the picker returned, before conversion. */
  sourceUri: string;
}

/**
 * Opens the system picker, which needs no permission, and converts the selection to a temporary
 * JPEG file. The conversion handles HEIC and WebP, and removes EXIF data such as the location.
 */
export async function pickJpegImage({ base64 = false } = {}): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const sourceUri = assets?.[0]?.uri;
  if (!sourceUri) {
    return null;
  }
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can be 0.
  const { width, height } = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  if (scale < 1) {
    context.resize({ width: Math.floor(width * scale) });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  return { ...result, sourceUri };
}
