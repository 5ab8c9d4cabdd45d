import { translateBox, type Box } from "./film-layout";
import type { LabelKind } from "./film-timeline";

export interface LabelMetrics {
  fontSizePx: number;
  lineHeightPx: number;
  /** An upper estimate of the mean advance. The renderer shrinks text that turns out wider. */
  characterWidthPx: number;
  paddingX: number;
  paddingY: number;
  maxWidthPx: number;
}

export const LABEL_METRICS: Record<LabelKind, LabelMetrics> = {
  stop: {
    fontSizePx: 48,
    lineHeightPx: 54,
    characterWidthPx: 25,
    paddingX: 24,
    paddingY: 10,
    maxWidthPx: 480,
  },
  destination: {
    fontSizePx: 66,
    lineHeightPx: 72,
    characterWidthPx: 35,
    paddingX: 34,
    paddingY: 16,
    maxWidthPx: 720,
  },
  code: {
    fontSizePx: 38,
    lineHeightPx: 44,
    characterWidthPx: 25,
    paddingX: 20,
    paddingY: 9,
    maxWidthPx: 240,
  },
  city: {
    fontSizePx: 42,
    lineHeightPx: 48,
    characterWidthPx: 22,
    paddingX: 22,
    paddingY: 9,
    maxWidthPx: 440,
  },
  sea: {
    fontSizePx: 50,
    lineHeightPx: 58,
    characterWidthPx: 29,
    paddingX: 8,
    paddingY: 4,
    maxWidthPx: 460,
  },
};

const DIRECTIONS = [
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0.7, -0.7],
  [-0.7, -0.7],
  [0.7, 0.7],
  [-0.7, 0.7],
];
const MAX_SEA_LINE_LENGTH = 11;

/** Breaks a long sea name at the space that gives the most even lines, the later one in a tie. */
export function getLabelLines(kind: LabelKind, text: string): string[] {
  const words = text.split(" ");
  if (kind !== "sea" || text.length <= MAX_SEA_LINE_LENGTH || words.length === 1) return [text];
  const getLongestLength = (lines: string[]): number => Math.max(lines[0].length, lines[1].length);
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(" "), words.slice(index + 1).join(" ")])
    .reverse()
    .sort((a, b) => getLongestLength(a) - getLongestLength(b))[0];
}

/** Where the label may go relative to its place, best first: around it at each of `gapsPx`. */
export function getLabelBoxes(kind: LabelKind, text: string, gapsPx: readonly number[]): Box[] {
  const { characterWidthPx, lineHeightPx, paddingX, paddingY, maxWidthPx } = LABEL_METRICS[kind];
  const lines = getLabelLines(kind, text);
  const textWidth = Math.max(...lines.map((line) => line.length)) * characterWidthPx;
  const halfWidth = Math.min(maxWidthPx, textWidth + 2 * paddingX) / 2;
  const halfHeight = (lines.length * lineHeightPx) / 2 + paddingY;
  const centered = { left: -halfWidth, top: -halfHeight, right: halfWidth, bottom: halfHeight };
  if (kind === "sea") return [centered];

  return gapsPx.flatMap((gapPx) =>
    DIRECTIONS.map(([x, y]) =>
      translateBox(
        centered,
        x * gapPx + Math.sign(x) * halfWidth,
        y * gapPx + Math.sign(y) * halfHeight,
      ),
    ),
  );
}
