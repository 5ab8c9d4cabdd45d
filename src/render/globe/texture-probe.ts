import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import { createImageShader } from "./image-shader";

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul, height: 1 };

/**
 * Skia silently drops a draw whose image exceeds the GPU's maximum texture size, and no API gives
 * that limit. This draws one pixel from a white image of `widthPx` and checks that it arrived.
 */
export function supportsTextureWidth(widthPx: number): boolean {
  const data = Skia.Data.fromBytes(new Uint8Array(widthPx * 4).fill(255));
  const image = Skia.Image.MakeImage({ ...PIXEL_FORMAT, width: widthPx }, data, widthPx * 4);
  const surface = Skia.Surface.MakeOffscreen(1, 1);
  if (!image || !surface) return false;

  const shader = createImageShader(image);
  const paint = Skia.Paint();
  paint.setShader(shader);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("black"));
  canvas.drawPaint(paint);
  surface.flush();
  const pixel = canvas.readPixels(0, 0, { ...PIXEL_FORMAT, width: 1 });
  for (const object of [paint, shader, image, surface]) object.dispose();
  return pixel?.[0] === 255;
}
