import { AlphaType, ColorType, Skia, type SkCanvas } from "@shopify/react-native-skia";

export interface RenderedPixels {
  width: number;
  height: number;
  /** RGBA, row by row. */
  bytes: Uint8Array;
  png: Uint8Array;
  getPixel: (x: number, y: number) => [number, number, number, number];
}

/** Draws on a CPU surface. The Earth's shader takes about 10 µs per pixel there. */
export function renderPixels(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): RenderedPixels {
  const surface = Skia.Surface.Make(width, height)!;
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Uint8Array.from(image.readPixels(0, 0, format)!);
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();

  function getPixel(x: number, y: number): [number, number, number, number] {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [bytes[offset], bytes[offset + 1], bytes[offset + 2], bytes[offset + 3]];
  }
  return { width, height, bytes, png, getPixel };
}
