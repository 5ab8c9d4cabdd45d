import { Skia, type SkCanvas, type SkParagraph } from "@shopify/react-native-skia";

import { FILM_COLORS } from "./film-colors";
import { toSupportedText, type FilmFonts, type FontFamily } from "./film-fonts";
import { createSprite, type Sprite } from "./sprite";

export interface TextSpan {
  text: string;
  family: FontFamily;
  sizePx: number;
  color?: string;
  /** Extra space between letters, as a fraction of the size. */
  tracking?: number;
  shadowSigma?: number;
}

/** One shaped line of text. */
export interface TextLine {
  width: number;
  /** The largest font size in the line, after it was shrunk to fit. */
  sizePx: number;
  /** Draws the line once, centred on `x` with its capitals centred on `y`, and releases it. */
  paint(canvas: SkCanvas, x: number, y: number): void;
}

const UNLIMITED_WIDTH_PX = 100_000;
const CAP_HEIGHT = 0.68;
const SPRITE_MARGIN_PX = 12;

function buildParagraph(fonts: FilmFonts, spans: readonly TextSpan[], scale: number): SkParagraph {
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 1, disableHinting: true }, fonts.provider);
  for (const {
    text,
    family,
    sizePx,
    color = FILM_COLORS.text,
    tracking = 0,
    shadowSigma,
  } of spans) {
    const shadow = {
      color: Skia.Color(FILM_COLORS.shadow),
      offset: { x: 0, y: 2 },
      blurRadius: shadowSigma,
    };
    builder.pushStyle({
      fontFamilies: [family],
      fontSize: sizePx * scale,
      letterSpacing: tracking * sizePx * scale,
      color: Skia.Color(color),
      shadows: shadowSigma ? [shadow] : [],
    });
    builder.addText(toSupportedText(fonts.typefaces[family], text));
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(UNLIMITED_WIDTH_PX);
  return paragraph;
}

/** Shapes `spans` as one kerned line, shrunk as far as needed to fit `maxWidth`. */
export function layOutLine(
  fonts: FilmFonts,
  spans: readonly TextSpan[],
  maxWidth: number,
): TextLine {
  let paragraph = buildParagraph(fonts, spans, 1);
  const scale = Math.min(1, maxWidth / Math.max(1, paragraph.getLongestLine()));
  if (scale < 1) {
    paragraph.dispose();
    paragraph = buildParagraph(fonts, spans, scale);
  }
  const width = Math.max(1, paragraph.getLongestLine());
  const sizePx = Math.max(...spans.map((span) => span.sizePx)) * scale;
  return {
    width,
    sizePx,
    paint(canvas, x, y) {
      const baseline = paragraph.getLineMetrics().at(0)?.baseline ?? 0;
      paragraph.paint(canvas, x - width / 2, y + (sizePx * CAP_HEIGHT) / 2 - baseline);
      paragraph.dispose();
    },
  };
}

export function createTextSprite(
  fonts: FilmFonts,
  spans: readonly TextSpan[],
  maxWidth: number,
): Sprite {
  const line = layOutLine(fonts, spans, maxWidth);
  const size = { width: line.width, height: line.sizePx * 1.3, margin: SPRITE_MARGIN_PX };
  return createSprite(size, (canvas) => line.paint(canvas, size.width / 2, size.height / 2));
}

/** The small spaced capitals above a title or a figure. */
export function toCaptionSpan(
  text: string,
  sizePx: number,
  color: string = FILM_COLORS.muted,
): TextSpan {
  return { text: text.toUpperCase(), family: "mono", sizePx, color, tracking: 0.14 };
}
