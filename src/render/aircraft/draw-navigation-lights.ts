import { type SkCanvas, Skia, type SkPoint, type SkShader } from "@shopify/react-native-skia";

import { AIRCRAFT_PROPORTIONS } from "@/core/aircraft/aircraft-proportions";

import { mirrorVector } from "./aircraft-part";
import {
  type AircraftPose,
  getTailPosition,
  projectPositions,
  toModelDirection,
} from "./aircraft-pose";
import type { AircraftResources } from "./aircraft-resources";
import { getFuselageTop } from "./fuselage-geometry";
import { getWingtipSection } from "./wing-geometry";

/** One strobe and one beacon flash per period stay under WCAG's limit of three flashes a second. */
const FLASH_PERIOD_SEC = 1.4;

/** Rises to 1 and returns to 0 within `durationSec` of `startSec`, once per period. */
function getFlashIntensity(timeSec: number, startSec: number, durationSec: number): number {
  const phase = ((timeSec % FLASH_PERIOD_SEC) - startSec) / durationSec;
  return phase > 0 && phase < 1 ? Math.sin(Math.PI * phase) : 0;
}

export function drawNavigationLights(
  canvas: SkCanvas,
  glows: AircraftResources["glows"],
  pose: AircraftPose,
  timeSec: number,
  opacity: number,
): void {
  const proportions = AIRCRAFT_PROPORTIONS[pose.modelId];
  const wingtip = getWingtipSection(proportions).leadingEdge;
  const beaconStation = 0.42 * proportions.length;
  const [starboardTip, portTip, beacon] = projectPositions(pose, [
    wingtip,
    mirrorVector(wingtip),
    [beaconStation, 0, getFuselageTop(proportions, beaconStation)],
  ]);
  const [viewAft, viewStarboard, viewUp] = toModelDirection(pose, [0, 0, 1]);
  const paint = Skia.Paint();

  function drawGlow(
    glow: SkShader,
    point: SkPoint,
    radiusFraction: number,
    intensity: number,
  ): void {
    if (intensity <= 0) return;
    paint.setShader(glow);
    paint.setAlphaf(Math.min(1, intensity) * opacity);
    canvas.save();
    canvas.translate(point.x, point.y);
    canvas.scale(radiusFraction * pose.lengthPx, radiusFraction * pose.lengthPx);
    canvas.drawCircle(0, 0, 1, paint);
    canvas.restore();
  }

  const strobe = getFlashIntensity(timeSec, 0.3, 0.14);
  for (const [glow, point, facing] of [
    [glows.green, starboardTip, viewStarboard],
    [glows.red, portTip, -viewStarboard],
  ] as const) {
    // Seen from abeam, the far wingtip is behind the fuselage.
    const visibility = Math.min(1, (facing + 0.98) * 12);
    drawGlow(glow, point, 0.06, visibility);
    drawGlow(glows.white, point, 0.11, strobe * visibility);
  }
  drawGlow(glows.white, getTailPosition(pose), 0.035, (viewAft + 0.4) * 3);
  drawGlow(glows.red, beacon, 0.06, viewUp > 0 ? getFlashIntensity(timeSec, 0.85, 0.35) : 0);
  paint.dispose();
}
