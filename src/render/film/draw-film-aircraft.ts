import type { SkCanvas } from "@shopify/react-native-skia";

import { selectAircraftModel } from "@/core/aircraft/match-aircraft-model";
import { mix, smoothstep } from "@/core/films/timeline/easing";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmLeg, FilmTimeline } from "@/core/films/timeline/film-timeline";
import { getPathPosition } from "@/core/films/timeline/leg-path";
import { createSeries } from "@/core/films/timeline/series";
import { getAngle } from "@/core/films/timeline/sphere";
import { projectPosition } from "@/core/geo/camera";
import { getCrossProduct } from "@/core/geo/vector";
import { getEnginePositions, type AircraftPose } from "@/render/aircraft/aircraft-pose";
import { drawAircraft } from "@/render/aircraft/draw-aircraft";

import type { FilmResources } from "./film-resources";
import { addRibbon, createRibbonMesh, drawRibbonMesh } from "./ribbon";
import { drawSprite } from "./sprite";

const CONTRAIL_POINT_COUNT = 14;
/** In aircraft lengths. */
const CONTRAIL_LENGTH = 1.7;
const MIN_LENGTH_PX = 4;

function drawShadow(
  canvas: SkCanvas,
  { paints, aircraftShadow }: FilmResources,
  { aircraft }: FilmScene,
): void {
  const { forward, up, groundPoint, lengthPx, airborne, daylight } = aircraft;
  const wing = getCrossProduct(forward, up);
  const scale = (lengthPx / aircraftShadow.width) * mix(0.98, 0.62, airborne);
  canvas.save();
  canvas.concat([
    forward[0] * scale,
    wing[0] * scale,
    groundPoint.x,
    -forward[1] * scale,
    -wing[1] * scale,
    groundPoint.y + lengthPx * 0.06,
    0,
    0,
    1,
  ]);
  drawSprite(canvas, paints.sprite, aircraftShadow, 0, 0, daylight * mix(0.5, 0.26, airborne));
  canvas.restore();
}

/** One widening line of vapour per engine, parallel to the path behind the aircraft. */
function drawContrails(
  canvas: SkCanvas,
  resources: FilmResources,
  { path }: FilmLeg,
  scene: FilmScene,
  pose: AircraftPose,
): void {
  const { projection, progress, aircraft } = scene;
  const strength = smoothstep(0.3, 1, aircraft.airborne) * mix(0.45, 1, aircraft.daylight);
  if (strength === 0) return;
  const pathAngle =
    getAngle(path.samples[0].ground, path.samples[1].ground) * (path.samples.length - 1);
  const contrailAngle =
    (CONTRAIL_LENGTH * pose.lengthPx * aircraft.center.depth) / projection.focalLength;
  const progressSpan = Math.min(progress * 0.9, contrailAngle / pathAngle);
  const spine = createSeries(CONTRAIL_POINT_COUNT, (index) => {
    const age = index / (CONTRAIL_POINT_COUNT - 1);
    return {
      age,
      ...projectPosition(projection, getPathPosition(path, progress - age * progressSpan)),
    };
  }).filter((point) => point.isVisible);

  const mesh = createRibbonMesh();
  for (const engine of getEnginePositions(pose)) {
    const points = spine.map(({ age, x, y, depth }) => {
      const perspective = aircraft.center.depth / depth;
      return {
        x: x + (engine.x - pose.center.x) * perspective,
        y: y + (engine.y - pose.center.y) * perspective,
        halfWidth: pose.lengthPx * mix(0.009, 0.06, age) * perspective,
        opacity: strength * smoothstep(0.02, 0.16, age) * (1 - age) ** 1.5,
      };
    });
    addRibbon(mesh, points);
  }
  drawRibbonMesh(canvas, mesh, resources.paints.contrail);
}

/** The aircraft with its shadow and contrails. */
export function drawFilmAircraft(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
  pixelRatio: number,
): void {
  const { aircraft, timeSec } = scene;
  if (aircraft.lengthPx < MIN_LENGTH_PX) return;
  const leg = timeline.legs[scene.legIndex];
  const pose = { ...aircraft, modelId: selectAircraftModel(leg.flight) };
  if (!timeline.isWide) {
    drawShadow(canvas, resources, scene);
    drawContrails(canvas, resources, leg, scene, pose);
  }
  drawAircraft(canvas, resources.aircraft, { ...pose, timeSec, opacity: 1, pixelRatio });
}
