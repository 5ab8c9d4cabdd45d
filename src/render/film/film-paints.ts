import { Skia, StrokeCap, type SkPaint } from "@shopify/react-native-skia";

import { FILM_COLORS } from "./film-colors";
import { createPaint, type PaintOptions } from "./paints";
import { createRibbonPaint, type RibbonStyle } from "./ribbon";

const PLAIN_PAINTS = {
  sprite: { color: "white" },
  scrim: { color: "white" },
  text: { color: FILM_COLORS.text },
  mutedText: { color: FILM_COLORS.muted },
  barFlown: { color: FILM_COLORS.accent, strokeWidth: 5 },
  barRemaining: { color: FILM_COLORS.text, strokeWidth: 3 },
  // With round caps Skia would rasterise the line's whole bounding box into a multisampled mask.
  leader: { color: FILM_COLORS.text, strokeWidth: 2.5, strokeCap: StrokeCap.Butt },
  dotOutline: { color: FILM_COLORS.background },
  dotsAhead: { color: FILM_COLORS.text, strokeWidth: 6 },
  airportRing: { color: FILM_COLORS.accent },
  ripple: { color: FILM_COLORS.accent, strokeWidth: 4 },
} satisfies Record<string, PaintOptions>;

const RIBBON_PAINTS = {
  trailCore: { centerColor: [1, 0.93, 0.72, 1], edgeColor: [1, 0.66, 0.2, 1], solidFraction: 0.62 },
  trailGlow: {
    centerColor: [1, 0.62, 0.16, 0.55],
    edgeColor: [1, 0.52, 0.1, 0.2],
    solidFraction: 0,
  },
  contrail: { centerColor: [1, 1, 1, 0.9], edgeColor: [0.92, 0.96, 1, 0.6], solidFraction: 0.1 },
} satisfies Record<string, RibbonStyle>;

/** Made once per film. Drawing code sets the alpha of a paint that fades before each use. */
export type FilmPaints = Record<
  keyof typeof PLAIN_PAINTS | keyof typeof RIBBON_PAINTS | "bridge",
  SkPaint
>;

function createBridgePaint(): SkPaint {
  const paint = createPaint({ color: FILM_COLORS.trail, strokeWidth: 8 });
  const dashes = Skia.PathEffect.MakeDash([20, 20]);
  paint.setPathEffect(dashes);
  dashes.dispose();
  return paint;
}

export function createFilmPaints(): FilmPaints {
  return {
    ...createPaintsByName(PLAIN_PAINTS, createPaint),
    ...createPaintsByName(RIBBON_PAINTS, createRibbonPaint),
    bridge: createBridgePaint(),
  };
}

function createPaintsByName<Name extends string, Style>(
  styles: Record<Name, Style>,
  create: (style: Style) => SkPaint,
): Record<Name, SkPaint> {
  const entries = Object.entries<Style>(styles).map(([name, style]) => [name, create(style)]);
  return Object.fromEntries(entries);
}
