import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from "@shopify/react-native-skia";

interface Sampling {
  tileX: TileMode;
  tileY: TileMode;
  mipmap: MipmapMode;
  /** The image covers this part of the square's height, around its middle. */
  heightFraction: number;
}

export const MAP_SAMPLING: Sampling = {
  tileX: TileMode.Repeat,
  tileY: TileMode.Clamp,
  mipmap: MipmapMode.None,
  heightFraction: 1,
};

/** A shader in which `image` spans the unit square, so that SkSL need not know its size. */
export function createImageShader(image: SkImage, sampling: Sampling = MAP_SAMPLING): SkShader {
  const { tileX, tileY, mipmap, heightFraction } = sampling;
  const [scaleX, scaleY] = [1 / image.width(), heightFraction / image.height()];
  const matrix = Skia.Matrix([scaleX, 0, 0, 0, scaleY, (1 - heightFraction) / 2, 0, 0, 1]);
  return image.makeShaderOptions(tileX, tileY, FilterMode.Linear, mipmap, matrix);
}

/** Draws on a CPU surface, whose pixels any thread can upload. The caller disposes of the image. */
export async function rasterizeImage(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkImage> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}x${height} surface.`);
  try {
    surface.getCanvas().clear(Skia.Color("transparent"));
    await draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** The red channel of `image` as a grey image, which takes a quarter of the texture memory. */
export function extractRedChannel(image: SkImage): SkImage {
  const size = { width: image.width(), height: image.height() };
  const rgba = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!rgba) throw new Error(`Could not read a ${size.width}x${size.height} image.`);
  // The conversion keeps the low byte of each little-endian pixel, without a loop in JavaScript.
  const red = new Uint8Array(new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4));
  const format = { ...size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const grey = Skia.Image.MakeImage(format, Skia.Data.fromBytes(red), size.width);
  if (!grey) throw new Error(`Could not create a ${size.width}x${size.height} grey image.`);
  return grey;
}
