import { Skia } from "@shopify/react-native-skia";

import type { LabelKind, PlaceLabel } from "@/core/films/timeline/film-timeline";
import { getLabelLines, LABEL_METRICS } from "@/core/films/timeline/label-boxes";

import { FILM_COLORS } from "./film-colors";
import type { FilmFonts } from "./film-fonts";
import { withPaint } from "./paints";
import { createSprite, type Sprite } from "./sprite";
import { layOutLine, type TextSpan } from "./text-line";

interface LabelStyle {
  text: Omit<TextSpan, "text" | "sizePx">;
  /** Without a fill, the text stands on a soft shadow. */
  fill?: string;
}

const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  stop: { text: { family: "serif", color: FILM_COLORS.background }, fill: FILM_COLORS.text },
  destination: { text: { family: "serif", color: FILM_COLORS.background }, fill: FILM_COLORS.text },
  code: {
    text: { family: "mono", color: FILM_COLORS.background, tracking: 0.03 },
    fill: FILM_COLORS.accent,
  },
  city: { text: { family: "serif", tracking: 0.01 }, fill: FILM_COLORS.scrim },
  sea: { text: { family: "italic", color: FILM_COLORS.sea, tracking: 0.14, shadowSigma: 4 } },
};

export function createLabelSprite(fonts: FilmFonts, { kind, text, box }: PlaceLabel): Sprite {
  const { fontSizePx, lineHeightPx, paddingX, paddingY } = LABEL_METRICS[kind];
  const style = LABEL_STYLES[kind];
  const lines = getLabelLines(kind, text).map((line) =>
    layOutLine(
      fonts,
      [{ ...style.text, text: line, sizePx: fontSizePx }],
      box.right - box.left - 2 * paddingX,
    ),
  );
  const width = Math.max(...lines.map((line) => line.width)) + 2 * paddingX;
  const height = box.bottom - box.top;
  return createSprite({ width, height, margin: style.fill ? 24 : 64 }, (canvas) => {
    const radius = height * 0.3;
    const shape = Skia.RRectXY({ x: 0, y: 0, width, height }, radius, radius);
    if (style.fill) {
      withPaint({ color: "rgba(0, 0, 0, 0.3)", blurSigma: 8 }, (paint) =>
        canvas.drawRRect(shape, paint),
      );
      withPaint({ color: style.fill }, (paint) => canvas.drawRRect(shape, paint));
      withPaint({ color: FILM_COLORS.hairline, strokeWidth: 1.5 }, (paint) =>
        canvas.drawRRect(shape, paint),
      );
    } else {
      withPaint({ color: FILM_COLORS.seaScrim, blurSigma: 24 }, (paint) =>
        canvas.drawRRect(shape, paint),
      );
    }
    lines.forEach((line, index) =>
      line.paint(canvas, width / 2, paddingY + (index + 0.5) * lineHeightPx),
    );
  });
}
