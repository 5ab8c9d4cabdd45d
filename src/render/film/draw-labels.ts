import type { SkCanvas, SkPoint } from "@shopify/react-native-skia";

import { clamp, easeOut, getSpanOpacity, mix } from "@/core/films/timeline/easing";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline, PlaceLabel } from "@/core/films/timeline/film-timeline";
import { getScreenBox, projectAnchor } from "@/core/films/timeline/label-geometry";
import { LABEL_FADE_SEC } from "@/core/films/timeline/place-labels";

import type { FilmPaints } from "./film-paints";
import type { FilmResources } from "./film-resources";
import { drawSprite, type Sprite } from "./sprite";

export interface VisibleLabel {
  label: PlaceLabel;
  sprite: Sprite;
  point: SkPoint;
  center: SkPoint;
  opacity: number;
  /** Grows from 0 to 1 as the label appears. */
  arrival: number;
}

export function listVisibleLabels(
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
): VisibleLabel[] {
  const visibleLabels: VisibleLabel[] = [];
  timeline.labels.forEach((label, index) => {
    const opacity = getSpanOpacity(label, scene.timeSec, LABEL_FADE_SEC);
    if (opacity === 0) return;
    const sprite = resources.labelSprites[index];
    const point = projectAnchor(label.anchor, scene);
    // The sprite is narrower than the reserved box, and keeps to the side nearest to the place.
    const { left, top, right, bottom } = getScreenBox(label.box, point);
    const center = {
      x: clamp(point.x, left + sprite.width / 2, right - sprite.width / 2),
      y: (top + bottom) / 2,
    };
    const arrival = easeOut(0, 0.45, scene.timeSec - label.startSec);
    visibleLabels.push({ label, sprite, point, center, opacity, arrival });
  });
  return visibleLabels;
}

/** A line from `point` to the nearest edge of the `size` rectangle around `center`, and a dot. */
export function drawLeader(
  canvas: SkCanvas,
  paints: FilmPaints,
  { point, center, sprite, opacity }: Pick<VisibleLabel, "point" | "center" | "sprite" | "opacity">,
): void {
  const [offsetX, offsetY] = [point.x - center.x, point.y - center.y];
  const edge = Math.min(
    1,
    sprite.width / 2 / Math.abs(offsetX),
    sprite.height / 2 / Math.abs(offsetY),
  );
  paints.leader.setAlphaf(opacity * 0.8);
  canvas.drawLine(
    point.x,
    point.y,
    center.x + offsetX * edge,
    center.y + offsetY * edge,
    paints.leader,
  );
  paints.dotOutline.setAlphaf(opacity * 0.55);
  canvas.drawCircle(point.x, point.y, 11, paints.dotOutline);
  paints.text.setAlphaf(opacity);
  canvas.drawCircle(point.x, point.y, 7, paints.text);
}

/** What lies on the ground, under the aircraft. */
export function drawLabelLeaders(
  canvas: SkCanvas,
  paints: FilmPaints,
  labels: readonly VisibleLabel[],
): void {
  for (const visibleLabel of labels) {
    if (visibleLabel.label.kind !== "sea") drawLeader(canvas, paints, visibleLabel);
  }
}

export function drawLabelTexts(
  canvas: SkCanvas,
  paints: FilmPaints,
  labels: readonly VisibleLabel[],
): void {
  for (const { label, sprite, center, opacity, arrival } of labels) {
    const scale = mix(label.kind === "sea" ? 0.96 : 0.84, 1, arrival);
    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.scale(scale, scale);
    drawSprite(canvas, paints.sprite, sprite, 0, 0, opacity);
    canvas.restore();
  }
}
