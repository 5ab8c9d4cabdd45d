import type { SkCanvas } from "@shopify/react-native-skia";

import { FILM_WIDTH_PX } from "@/core/films/timeline/film-input";

import { FILM_COLORS } from "./film-colors";
import type { FilmFonts } from "./film-fonts";
import { splitFigure, type Figure, type FigureRunKind, type FilmText } from "./film-text";
import { withPaint } from "./paints";
import { createSprite, type Sprite } from "./sprite";
import { createTextSprite, layOutLine, toCaptionSpan, type TextSpan } from "./text-line";

/** A part of a title, centred on (`x`, `y`). The parts appear one after another. */
export interface TitlePart {
  sprite: Sprite;
  x: number;
  y: number;
}

const CENTER_X = FILM_WIDTH_PX / 2;
const CONTENT_WIDTH_PX = 920;
const TITLE_SIZE_PX = 136;
const HEADLINE_SIZE_PX = 150;
const FIGURE_GAP_PX = 44;
const FIGURE_STYLES: Record<FigureRunKind, Omit<TextSpan, "text">> = {
  digits: { family: "mono", sizePx: 60, tracking: -0.01 },
  separator: { family: "sans", sizePx: 60 },
  unit: { family: "sans", sizePx: 36, color: FILM_COLORS.muted, tracking: 0.04 },
};

/** The city in upright serif, and the words around it in amber italics. */
function getDestinationSpans(
  { destination, destinationLine }: FilmText,
  sizePx: number,
): TextSpan[] {
  const toWords = (text: string): TextSpan => ({
    text,
    family: "italic",
    sizePx: sizePx * 0.86,
    color: FILM_COLORS.accent,
  });
  if (destination === null) return [toWords(destinationLine)];
  const cityIndex = destinationLine.lastIndexOf(destination);
  return [
    toWords(destinationLine.slice(0, cityIndex)),
    { text: destination, family: "serif", sizePx },
    toWords(destinationLine.slice(cityIndex + destination.length)),
  ];
}

function createLinePart(fonts: FilmFonts, spans: readonly TextSpan[], y: number): TitlePart {
  return { sprite: createTextSprite(fonts, spans, CONTENT_WIDTH_PX), x: CENTER_X, y };
}

export function createOpeningTitle(fonts: FilmFonts, text: FilmText): TitlePart[] {
  return [
    createLinePart(fonts, [toCaptionSpan(text.caption, 32)], 256),
    createLinePart(fonts, [{ text: text.origin, family: "serif", sizePx: TITLE_SIZE_PX }], 372),
    createLinePart(fonts, getDestinationSpans(text, TITLE_SIZE_PX), 512),
  ];
}

function drawArrow(canvas: SkCanvas, x: number, y: number, length: number): void {
  const [tipX, barb] = [x + length / 2, length * 0.26];
  withPaint({ color: FILM_COLORS.accent, strokeWidth: length * 0.07 }, (paint) => {
    canvas.drawLine(x - length / 2, y, tipX, y, paint);
    canvas.drawLine(tipX - barb, y - barb, tipX, y, paint);
    canvas.drawLine(tipX - barb, y + barb, tipX, y, paint);
  });
}

function createHeadline(fonts: FilmFonts, words: readonly string[]): Sprite {
  const sizePx = Math.min(HEADLINE_SIZE_PX, 345 / words.length);
  const arrowWidth = sizePx * 0.95;
  const arrowsWidth = arrowWidth * (words.length - 1);
  const maxWordWidth = (CONTENT_WIDTH_PX - arrowsWidth) / words.length;
  const lines = words.map((text) =>
    layOutLine(fonts, [{ text, family: "serif", sizePx }], maxWordWidth),
  );
  const width = lines.reduce((sum, line) => sum + line.width, arrowsWidth);
  const height = sizePx * 1.3;
  return createSprite({ width, height, margin: 12 }, (canvas) => {
    let left = 0;
    lines.forEach((line, index) => {
      if (index > 0) drawArrow(canvas, left - arrowWidth / 2, height / 2, arrowWidth * 0.56);
      line.paint(canvas, left + line.width / 2, height / 2);
      left += line.width + arrowWidth;
    });
  });
}

function getValueSpans({ value, isNumeric }: Figure): TextSpan[] {
  if (!isNumeric) return [{ text: value, family: "sans", sizePx: 48 }];
  return splitFigure(value).map(({ text, kind }) => ({ text, ...FIGURE_STYLES[kind] }));
}

function createFigureParts(fonts: FilmFonts, figures: readonly Figure[]): TitlePart[] {
  const columnWidth = Math.min(400, (CONTENT_WIDTH_PX + FIGURE_GAP_PX * 2) / figures.length);
  const size = { width: columnWidth, height: 110, margin: 4 };
  return figures.map((figure, index) => {
    const sprite = createSprite(size, (canvas) => {
      const maxWidth = columnWidth - FIGURE_GAP_PX;
      layOutLine(fonts, [toCaptionSpan(figure.caption, 24, FILM_COLORS.accent)], maxWidth).paint(
        canvas,
        columnWidth / 2,
        14,
      );
      layOutLine(fonts, getValueSpans(figure), maxWidth).paint(canvas, columnWidth / 2, 72);
      if (index === 0) return;
      withPaint({ color: FILM_COLORS.hairline, strokeWidth: 2 }, (paint) =>
        canvas.drawLine(0, 4, 0, 98, paint),
      );
    });
    return { sprite, x: CENTER_X + (index - (figures.length - 1) / 2) * columnWidth, y: 1462 };
  });
}

export function createClosingCard(fonts: FilmFonts, text: FilmText): TitlePart[] {
  const cityPair: TextSpan[] = [
    { text: `${text.origin} `, family: "serif", sizePx: 50 },
    ...getDestinationSpans(text, 50),
  ];
  const credits = text.credits.map((credit, index) => {
    const y = 1586 - (text.credits.length - 1 - index) * 28;
    return createLinePart(
      fonts,
      [{ text: credit, family: "sans", sizePx: 21, color: FILM_COLORS.muted }],
      y,
    );
  });
  return [
    createLinePart(fonts, [toCaptionSpan(text.closingCaption, 28)], 238),
    { sprite: createHeadline(fonts, text.headline), x: CENTER_X, y: 344 },
    createLinePart(fonts, cityPair, 464),
    ...createFigureParts(fonts, text.figures),
    ...credits,
  ];
}
