import {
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
}

export const MAP_SAMPLING: Sampling = {
  tileX: TileMode.Repeat,
  tileY: TileMode.Clamp,
  mipmap: MipmapMode.None,
};

/** A shader in which `image` spans the unit square, so that SkSL need not know its size. */
export function createImageShader(image: SkImage, sampling: Sampling = MAP_SAMPLING): SkShader {
  const matrix = Skia.Matrix([1 / image.width(), 0, 0, 0, 1 / image.height(), 0, 0, 0, 1]);
  const { tileX, tileY, mipmap } = sampling;
  return image.makeShaderOptions(tileX, tileY, FilterMode.Linear, mipmap, matrix);
}

/** Draws on a CPU surface, whose pixels any thread can upload, and returns them as a shader. */
export async function rasterizeShader(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkShader> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}x${height} surface.`);
  try {
    surface.getCanvas().clear(Skia.Color("transparent"));
    await draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const shader = createImageShader(image);
    image.dispose();
    return shader;
  } finally {
    surface.dispose();
  }
}
