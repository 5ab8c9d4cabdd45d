import type { SkCanvas } from "@shopify/react-native-skia";

import type { Airport } from "@/core/airports/airport";
import { easeOut, smoothstep } from "@/core/films/timeline/easing";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { getCameraElevationSine, projectPoint } from "@/core/geo/camera";

import type { FilmPaints } from "./film-paints";

const APPEARANCE_SEC = 0.25;
const RIPPLE_SEC = 1.3;
const RIPPLE_DELAYS_SEC = [0, 0.35];

/** Rings that spread over the ground from `airport`, `elapsedSec` after a take-off or a landing. */
function drawRipples(
  canvas: SkCanvas,
  paints: FilmPaints,
  scene: FilmScene,
  airport: Airport,
  elapsedSec: number,
  radiusPx: number,
): void {
  if (elapsedSec <= 0 || elapsedSec > 2 * RIPPLE_SEC) return;
  const { x, y, isVisible } = projectPoint(scene.projection, airport);
  const flattening = getCameraElevationSine(scene.projection, airport);
  for (const delaySec of RIPPLE_DELAYS_SEC) {
    const spread = easeOut(0, RIPPLE_SEC, elapsedSec - delaySec);
    if (!isVisible || spread === 0 || spread === 1) continue;
    const [width, height] = [2 * radiusPx * spread, 2 * radiusPx * spread * flattening];
    paints.ripple.setAlphaf(Math.sqrt(1 - spread));
    canvas.drawOval({ x: x - width / 2, y: y - height / 2, width, height }, paints.ripple);
  }
}

/** Marks every airport up to the current leg's destination. */
export function drawAirports(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  paints: FilmPaints,
  scene: FilmScene,
): void {
  const { legs, isWide } = timeline;
  const { timeSec, projection } = scene;
  const radius = isWide ? 7 : 11;
  const drawnIds = new Set<string>();
  function drawMarker(airport: Airport, scale: number): void {
    if (scale === 0 || drawnIds.has(airport.id)) return;
    drawnIds.add(airport.id);
    const { x, y, isVisible } = projectPoint(projection, airport);
    if (!isVisible) return;
    canvas.drawCircle(x, y, (radius + 4) * scale, paints.airportRing);
    canvas.drawCircle(x, y, (radius - 3) * scale, paints.text);
  }

  paints.text.setAlphaf(1);
  legs.slice(0, scene.legIndex + 2).forEach(({ flight, startSec, endSec }, index) => {
    const previousEndSec = index === 0 ? -1 : legs[index - 1].endSec;
    drawMarker(flight.departureAirport, smoothstep(0, APPEARANCE_SEC, timeSec - previousEndSec));
    drawMarker(flight.arrivalAirport, smoothstep(0, APPEARANCE_SEC, timeSec - startSec));
    if (index === 0)
      drawRipples(canvas, paints, scene, flight.departureAirport, timeSec - 0.2, isWide ? 70 : 280);
    drawRipples(
      canvas,
      paints,
      scene,
      flight.arrivalAirport,
      timeSec - endSec + 0.2,
      isWide ? 60 : 200,
    );
  });
}
