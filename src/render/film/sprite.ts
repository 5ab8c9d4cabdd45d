import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from "@shopify/react-native-skia";

/** A picture that is drawn once and then only copied, so its blurs and text cost nothing per frame. */
export interface Sprite {
  image: SkImage;
  /** Of the content, without the margin. */
  width: number;
  height: number;
  /** Room around the content for its shadow. */
  margin: number;
}

/** Draws on a CPU surface, whose pixels any thread can upload. `draw` starts at the content's corner. */
export function createSprite(
  size: Omit<Sprite, "image">,
  draw: (canvas: SkCanvas) => void,
): Sprite {
  const { margin } = size;
  const [width, height] = [Math.ceil(size.width), Math.ceil(size.height)];
  const surface = Skia.Surface.Make(width + 2 * margin, height + 2 * margin);
  if (!surface) throw new Error(`Could not allocate a ${width}x${height} sprite.`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.translate(margin, margin);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return { image, width, height, margin };
}

/** Draws `sprite` with its content centred on (`x`, `y`). Sets the alpha of `paint`. */
export function drawSprite(
  canvas: SkCanvas,
  paint: SkPaint,
  sprite: Sprite,
  x: number,
  y: number,
  opacity: number,
): void {
  if (opacity <= 0) return;
  const left = x - sprite.width / 2 - sprite.margin;
  const top = y - sprite.height / 2 - sprite.margin;
  paint.setAlphaf(opacity);
  canvas.drawImageOptions(sprite.image, left, top, FilterMode.Linear, MipmapMode.Nearest, paint);
}
