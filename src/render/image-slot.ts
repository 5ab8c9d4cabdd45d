import {
  AlphaType,
  ColorType,
  Skia,
  type ImageInfo,
  type SkImage,
} from "@shopify/react-native-skia";

/**
 * Skia keeps an image's texture for as long as the image exists. A picture that is shown only briefly
 * is therefore stored as pixels, and is an image only while it is in use.
 */
export interface StoredPixels {
  format: ImageInfo;
  bytes: Uint8Array;
}

/** Disposes of `image`. */
export function storePixels(image: SkImage): StoredPixels {
  const [width, height] = [image.width(), image.height()];
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const bytes = image.readPixels(0, 0, format) as Uint8Array | null;
  image.dispose();
  if (!bytes) throw new Error(`Could not read a ${width}x${height} image.`);
  return { format, bytes };
}

/** Holds the image of the pixels that were asked for last. */
export interface ImageSlot {
  /** The image is valid until the next call with other pixels. */
  getImage(pixels: StoredPixels): SkImage;
  dispose(): void;
}

export function createImageSlot(): ImageSlot {
  let current: { pixels: StoredPixels; image: SkImage } | null = null;
  function dispose(): void {
    current?.image.dispose();
    current = null;
  }
  return {
    getImage(pixels) {
      if (current?.pixels === pixels) return current.image;
      dispose();
      const { format, bytes } = pixels;
      const data = Skia.Data.fromBytes(bytes);
      const image = Skia.Image.MakeImage(format, data, format.width * 4);
      data.dispose();
      if (!image) throw new Error(`Could not create a ${format.width}x${format.height} image.`);
      current = { pixels, image };
      return image;
    },
    dispose,
  };
}
