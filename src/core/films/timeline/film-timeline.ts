import type { GeoPoint } from "@/core/geo/geo-point";
import type { Vector3 } from "@/core/geo/vector";

import type { FilmFlight, FilmLengthSec, FilmOptions } from "./film-input";
import type { Box } from "./film-layout";

/** Keyframes per second. Frames between two keyframes are interpolated. */
export const KEYFRAME_RATE = 10;

export interface TimeSpan {
  startSec: number;
  endSec: number;
}

/** A point of the aircraft's smoothed path. Samples are evenly spaced in progress, from 0 to 1. */
export interface PathSample {
  /** Unit vector of the point on the ground. */
  ground: Vector3;
  /** Unit vector along the ground in which the nose points. */
  direction: Vector3;
  /** Clockwise turn in radians per unit of progress. */
  turnRate: number;
  /** The fraction of the unsmoothed route's length that lies behind. */
  routeFraction: number;
}

/** A vertex of the unsmoothed route, raised to the aircraft's height. */
export interface TrailVertex {
  /** Earth radii. */
  position: Vector3;
  /** The progress at which the aircraft passes this vertex. */
  progress: number;
  isBridged: boolean;
}

export interface LegPath {
  /** The simplified route. Null when the flight has none and the path is only symbolic. */
  knownRoute: GeoPoint[] | null;
  samples: PathSample[];
  /** Epoch milliseconds for each sample, or null for a flight without times. */
  sampleTimes: number[] | null;
  trail: TrailVertex[];
  /** The exaggerated height of the middle of the path. */
  peakHeightKm: number;
  cruiseCameraAltitudeKm: number;
  /** True when the path ends near its start, relative to its length. */
  isCircuit: boolean;
}

export interface ScheduledLeg extends TimeSpan {
  flight: FilmFlight;
}

export interface FilmLeg extends ScheduledLeg {
  path: LegPath;
}

export interface FilmSchedule {
  lengthSec: FilmLengthSec;
  legs: ScheduledLeg[];
  /** True when the legs are too short for the camera to follow each. */
  isWide: boolean;
  openingTitle: TimeSpan;
  /** The move from the last destination to the whole route. */
  pullBack: TimeSpan;
}

export interface CameraKeyframe {
  /** Unit vector of the point on the ground that the camera looks at. */
  target: Vector3;
  /** Unit vector along the ground at `target` that points up the screen. */
  ahead: Vector3;
  altitudeKm: number;
  /** Screen rows of `target` and of the horizon. Together with the altitude they set the tilt. */
  targetY: number;
  horizonY: number;
}

export interface Keyframe extends CameraKeyframe {
  sunDirection: Vector3;
  aircraftLengthPx: number;
}

/** `destination` names the last arrival, and `stop` any other airport's city. */
export type LabelKind = "destination" | "stop" | "code" | "city" | "sea";

export interface LabelAnchor {
  /** Unit vector of the place. */
  position: Vector3;
  /** Moves the anchor by `velocity`, in Earth radii per second, through `position` at `referenceSec`. */
  drift: { velocity: Vector3; referenceSec: number } | null;
}

export interface PlaceLabel extends TimeSpan {
  kind: LabelKind;
  text: string;
  anchor: LabelAnchor;
  /** The space reserved for the text, relative to the anchor's position on screen. */
  box: Box;
}

export interface PhotoSlot extends TimeSpan {
  photoId: string;
  /** The point of the trail that the card is tied to, in Earth radii. */
  position: Vector3;
  /** The space reserved for the card, on screen. */
  box: Box;
}

export interface FilmPlan extends FilmSchedule {
  legs: FilmLeg[];
}

/** Everything that moves: the part of a timeline from which a scene is computed. */
export interface FilmMotion extends FilmPlan {
  keyframes: Keyframe[];
}

export interface FilmTimeline extends FilmMotion {
  units: FilmOptions["units"];
  labels: PlaceLabel[];
  photos: PhotoSlot[];
  /** A moment that represents the film, for a thumbnail. */
  posterTimeSec: number;
}
