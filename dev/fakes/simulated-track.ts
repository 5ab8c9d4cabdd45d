import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";
import {
  getBearingDeg,
  getDestinationPoint,
  getDistanceKm,
  interpolateGreatCircle,
} from "@/core/geo/great-circle";
import type { LocationFix } from "@/services/location-provider";

type Airports = Pick<Flight, "departureAirport" | "arrivalAirport">;
export type Motion = GeoPoint & Pick<LocationFix, "altM" | "speedMps">;

const WALKING_SPEED_MPS = 1.4;
const CRUISE_SPEED_MPS = 245;
const CRUISE_ALTITUDE_M = 11_280;
const CLIMB_RATE_MPS = 9;
/** The sideways bow of the simulated airway, as a share of its length. */
const DETOUR_FRACTION = 0.03;
const METRES_PER_DEGREE = 111_195;

/** Heads north-east from the departure airport. */
export function simulateWalk({ departureAirport }: Airports, elapsedSec: number): Motion {
  const distanceKm = (elapsedSec * WALKING_SPEED_MPS) / 1000;
  const position = getDestinationPoint(departureAirport, 45, distanceKm);
  return { ...position, altM: 110, speedMps: WALKING_SPEED_MPS };
}

/** Takes off at once, follows a gently curved airway, and stays at the arrival airport. */
export function simulateFlight(flight: Airports, elapsedSec: number): Motion {
  const { departureAirport: from, arrivalAirport: to } = flight;
  const distanceKm = getDistanceKm(from, to);
  const durationSec = (distanceKm * 1000) / CRUISE_SPEED_MPS;
  if (elapsedSec >= durationSec) return { lat: to.lat, lon: to.lon, altM: 0, speedMps: 0 };

  const fraction = elapsedSec / durationSec;
  const onCourse = interpolateGreatCircle(from, to, fraction);
  const bow = Math.sin(Math.PI * fraction) * (1 + 0.5 * Math.sin(4 * Math.PI * fraction));
  const offsetKm = distanceKm * DETOUR_FRACTION * bow;
  const climbSec = Math.min(elapsedSec, durationSec - elapsedSec);
  return {
    ...getDestinationPoint(onCourse, getBearingDeg(onCourse, to) + 90, offsetKm),
    altM: Math.min(CRUISE_ALTITUDE_M, climbSec * CLIMB_RATE_MPS),
    speedMps: CRUISE_SPEED_MPS,
  };
}

/** A repeatable value in [-0.5, 0.5). */
function getNoise(seed: number): number {
  return (Math.abs(Math.sin(seed) * 43_758.5453) % 1) - 0.5;
}

/** What a receiver reports for `motion` at time `t`: off by up to half of `accuracyM` per axis. */
export function simulateFix(motion: Motion, t: number, accuracyM: number): LocationFix {
  const errorDeg = accuracyM / METRES_PER_DEGREE;
  return {
    ...motion,
    lat: motion.lat + getNoise(t) * errorDeg,
    lon: motion.lon + getNoise(t + 1) * errorDeg,
    t,
    accuracyM,
  };
}
