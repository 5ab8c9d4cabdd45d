import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

/**
 * Returns the URI of a cache file that holds the image as an upright JPEG without metadata. The
 * manipulator decodes HEIC and applies the EXIF orientation when it loads.
 */
export async function createScaledJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > maxEdgePx) {
      context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const scaled = await context.renderAsync();
    const { uri } = await scaled
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => scaled.release());
    return uri;
  } finally {
    context.release();
  }
}

export function deleteCacheFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
