import type { Projection } from "@/core/geo/camera";
import type { Vector3 } from "@/core/geo/vector";

import { createFilmProjection } from "./film-camera";
import { findLegIndex, getLegProgress } from "./film-schedule";
import type { FilmMotion } from "./film-timeline";
import { sampleKeyframes } from "./keyframes";
import { getSceneAircraft, type SceneAircraft } from "./scene-aircraft";

/** The state of the film at one moment. */
export interface FilmScene {
  timeSec: number;
  projection: Projection;
  sunDirection: Vector3;
  legIndex: number;
  /** Of the leg at `legIndex`, from 0 to 1. */
  progress: number;
  aircraft: SceneAircraft;
}

export function getFilmScene(motion: FilmMotion, timeSec: number): FilmScene {
  const keyframe = sampleKeyframes(motion.keyframes, timeSec);
  const projection = createFilmProjection(keyframe);
  const legIndex = findLegIndex(motion.legs, timeSec);
  return {
    timeSec,
    projection,
    sunDirection: keyframe.sunDirection,
    legIndex,
    progress: getLegProgress(motion.legs[legIndex], timeSec),
    aircraft: getSceneAircraft(motion, keyframe, projection, timeSec),
  };
}
