import { projectPosition, type ScreenPoint } from "@/core/geo/camera";
import { addVectors, normalizeVector, scaleVector, type Vector3 } from "@/core/geo/vector";

import { clamp } from "./easing";
import { SAFE_AREA, translateBox, type Box } from "./film-layout";
import type { FilmScene } from "./film-scene";
import type { LabelAnchor } from "./film-timeline";

export function getAnchorPosition({ position, drift }: LabelAnchor, timeSec: number): Vector3 {
  if (!drift) return position;
  return normalizeVector(
    addVectors(position, scaleVector(drift.velocity, timeSec - drift.referenceSec)),
  );
}

export function projectAnchor(anchor: LabelAnchor, scene: FilmScene): ScreenPoint {
  return projectPosition(scene.projection, getAnchorPosition(anchor, scene.timeSec));
}

/** Where a label with `relativeBox` stands. It stops at the frame's sides while its place moves on. */
export function getScreenBox(relativeBox: Box, point: ScreenPoint): Box {
  const x = clamp(point.x, SAFE_AREA.left - relativeBox.left, SAFE_AREA.right - relativeBox.right);
  return translateBox(relativeBox, x, point.y);
}
