import { Skia } from "@shopify/react-native-skia";

import { withPaint, type PaintOptions } from "./paints";
import { createSprite, type Sprite } from "./sprite";

/** The starboard half of an airliner of length 1 seen from above, as x, y pairs. The nose points to +x. */
const HALF_OUTLINE = [
  [0.5, 0],
  [0.47, 0.035],
  [0.39, 0.055],
  [0.13, 0.055],
  [-0.15, 0.48],
  [-0.23, 0.48],
  [-0.09, 0.055],
  [-0.33, 0.04],
  [-0.44, 0.19],
  [-0.5, 0.19],
  [-0.46, 0],
];

export function createAircraftIcon(lengthPx: number, style: PaintOptions): Sprite {
  const outline = [...HALF_OUTLINE, ...HALF_OUTLINE.map(([x, y]) => [x, -y]).reverse()];
  const points = outline.map(([x, y]) => ({ x: (x + 0.5) * lengthPx, y: (y + 0.5) * lengthPx }));
  const margin = Math.ceil(2 + 3 * (style.blurSigma ?? 0));
  return createSprite({ width: lengthPx, height: lengthPx, margin }, (canvas) => {
    const builder = Skia.PathBuilder.Make().addPoly(points, true);
    const path = builder.build();
    withPaint(style, (paint) => canvas.drawPath(path, paint));
    path.dispose();
    builder.dispose();
  });
}
