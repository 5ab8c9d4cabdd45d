import { z } from "zod";

import type { Flight } from "@/core/flights/flight";
import { isAtAirport } from "@/core/flights/route";
import type { GeoPoint } from "@/core/geo/geo-point";
import { FLYING_SPEED_MPS, hasLanded } from "@/core/recording/landing";
import { getLatestPoint, type Recording } from "@/core/recording/read-recordings";
import { toIsoInstant } from "@/core/time/local-time";
import type { FollowStatus } from "@/services/push-channel";

import { getFollowTimes } from "./follow-times";

/** An archive restores a recording's latest point without validating it. */
const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  t: z.number().min(0).max(Date.UTC(9999, 0)),
});

/** Times are epoch milliseconds. */
export interface RecordedLanding extends GeoPoint {
  landedAtMs: number;
  observedAtMs: number;
}

/** Needs no reception during the flight. `saveOwnPosition` covers a recording that still runs. */
function hasEndedAtDestination(flight: Flight, recording: Recording, point: GeoPoint): boolean {
  return (
    recording.state !== "recording" &&
    (recording.lastFix?.speedMps ?? Infinity) < FLYING_SPEED_MPS &&
    isAtAirport(point, flight.arrivalAirport) &&
    !isAtAirport(point, flight.departureAirport)
  );
}

function findLandingOfRecording(flight: Flight, recording: Recording): RecordedLanding | null {
  const point = pointSchema.safeParse(getLatestPoint(recording)).data;
  const state = recording.landingState;
  if (!point || !state?.anchor) return null;
  const position = { lat: point.lat, lon: point.lon, observedAtMs: point.t };
  if (hasLanded(state) || (state.groundMs > 0 && isAtAirport(point, flight.arrivalAirport))) {
    return { ...position, landedAtMs: state.anchor.t - state.groundMs };
  }
  return hasEndedAtDestination(flight, recording, point)
    ? { ...position, landedAtMs: point.t }
    : null;
}

function hasFlownAfter(recording: Recording, timeMs: number): boolean {
  return Date.parse(recording.startedAt) > timeMs && (recording.landingState?.flyingMs ?? 0) > 0;
}

/** The first landing in `recordings`, from the phone or a watch, that no further flying follows. */
export function findRecordedLanding(
  flight: Flight,
  status: FollowStatus | null,
  recordings: readonly Recording[],
): RecordedLanding | null {
  const departureAtMs = getFollowTimes(flight, status)?.departureAtMs ?? Infinity;
  const landings = recordings
    .flatMap((recording) => findLandingOfRecording(flight, recording) ?? [])
    .filter(({ landedAtMs }) => landedAtMs > departureAtMs)
    .filter(({ landedAtMs }) => !recordings.some((other) => hasFlownAfter(other, landedAtMs)));
  return landings.sort((a, b) => a.landedAtMs - b.landedAtMs).at(0) ?? null;
}

/** Replaces `status` if it, or the schedule, keeps the flight in the air after `landing`. */
export function applyRecordedLanding(
  flight: Flight,
  status: FollowStatus | null,
  landing: RecordedLanding | null,
): FollowStatus | null {
  const times = getFollowTimes(flight, status);
  if (!landing || !times || landing.landedAtMs >= times.arrivalAtMs) return status;
  return {
    lat: landing.lat,
    lon: landing.lon,
    source: "live",
    at: toIsoInstant(landing.observedAtMs),
    phase: "landed",
    departureAt: toIsoInstant(times.departureAtMs),
    arrivalAt: toIsoInstant(landing.landedAtMs),
    remainingMin: 0,
  };
}

/** Whether `status` says, after `landing`, that the flight has not landed. */
export function contradictsLanding(
  status: FollowStatus | null,
  landing: RecordedLanding | null,
): boolean {
  if (!status || !landing) return false;
  return status.phase !== "landed" && Date.parse(status.at) > landing.landedAtMs;
}
