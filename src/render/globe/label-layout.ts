import type { SkRect } from "@shopify/react-native-skia";

export interface LabelAnchor {
  x: number;
  y: number;
  labelWidth: number;
}

export const LABEL_HEIGHT = 22;
const ANCHOR_GAP = 9;
const ANCHOR_RADIUS = 5;
const LABEL_GAP = 2;

function hasOverlap(a: SkRect, b: SkRect): boolean {
  "worklet";
  return (
    a.x < b.x + b.width + LABEL_GAP &&
    b.x < a.x + a.width + LABEL_GAP &&
    a.y < b.y + b.height + LABEL_GAP &&
    b.y < a.y + a.height + LABEL_GAP
  );
}

function getCandidates({ x, y, labelWidth: width }: LabelAnchor, prefersBelow: boolean): SkRect[] {
  "worklet";
  const height = LABEL_HEIGHT;
  const above = { x: x - width / 2, y: y - ANCHOR_GAP - height, width, height };
  const below = { ...above, y: y + ANCHOR_GAP };
  const right = { x: x + ANCHOR_GAP, y: y - height / 2, width, height };
  const left = { ...right, x: x - ANCHOR_GAP - width };
  return prefersBelow ? [below, right, left, above] : [above, right, left, below];
}

/**
 * A rectangle inside `bounds` beside each anchor, clear of the other labels, all anchors and
 * `obstacles`, or null where there is no room. Earlier anchors have priority.
 */
export function layOutLabels(
  anchors: readonly LabelAnchor[],
  bounds: SkRect,
  obstacles: readonly SkRect[],
): (SkRect | null)[] {
  "worklet";
  const size = 2 * ANCHOR_RADIUS;
  const occupied = anchors
    .map(({ x, y }) => ({ x: x - ANCHOR_RADIUS, y: y - ANCHOR_RADIUS, width: size, height: size }))
    .concat(obstacles);
  const meanY = anchors.reduce((sum, anchor) => sum + anchor.y, 0) / anchors.length;

  return anchors.map((anchor) => {
    // Routes run between the anchors, so the outer side is the one that covers no line.
    const label = getCandidates(anchor, anchor.y > meanY + LABEL_GAP).find(
      (rect) =>
        rect.x >= bounds.x &&
        rect.y >= bounds.y &&
        rect.x + rect.width <= bounds.x + bounds.width &&
        rect.y + rect.height <= bounds.y + bounds.height &&
        !occupied.some((other) => hasOverlap(rect, other)),
    );
    if (label) occupied.push(label);
    return label ?? null;
  });
}
