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
  airport: {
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
    fontSizePx: 46,
    lineHeightPx: 56,
    characterWidthPx: 29,
    paddingX: 8,
    paddingY: 4,
    maxWidthPx: 460,
  },
};

const MAX_SEA_LINE_LENGTH = 11;

/** Breaks a long sea name at the space that gives the most even lines. */
export function getLabelLines(kind: LabelKind, text: string): string[] {
  const words = text.split(" ");
  if (kind !== "sea" || text.length <= MAX_SEA_LINE_LENGTH || words.length === 1) return [text];
  const getLongestLength = (lines: string[]): number => Math.max(lines[0].length, lines[1].length);
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(" "), words.slice(index + 1).join(" ")])
    .sort((a, b) => getLongestLength(a) - getLongestLength(b))[0];
}

/** Where the label may go relative to its place, best first. The farther ones clear the aircraft. */
export function getLabelBoxes(kind: LabelKind, text: string): Box[] {
  const { characterWidthPx, lineHeightPx, paddingX, paddingY, maxWidthPx } = LABEL_METRICS[kind];
  const lines = getLabelLines(kind, text);
  const textWidth = Math.max(...lines.map((line) => line.length)) * characterWidthPx;
  const halfWidth = Math.min(maxWidthPx, textWidth + 2 * paddingX) / 2;
  const halfHeight = (lines.length * lineHeightPx) / 2 + paddingY;
  const centered = { left: -halfWidth, top: -halfHeight, right: halfWidth, bottom: halfHeight };
  if (kind === "sea") return [centered];

  const above = (gapPx: number): Box => translateBox(centered, 0, -gapPx - halfHeight);
  const below = (gapPx: number): Box => translateBox(centered, 0, gapPx + halfHeight);
  const beside = (gapPx: number, y: number): Box[] => [
    translateBox(centered, gapPx + halfWidth, y),
    translateBox(centered, -gapPx - halfWidth, y),
  ];
  if (kind === "airport")
    return [above(150), above(230), below(140), ...beside(150, 0), above(320)];
  if (kind === "code") return [above(34), below(34), ...beside(30, 0), above(150), below(150)];
  return [
    ...beside(24, 0),
    above(34),
    below(34),
    ...beside(130, -70),
    ...beside(130, 70),
    ...beside(215, 0),
    above(230),
  ];
}
