import { RADIANS_PER_DEGREE } from "./great-circle";
import type { Vector3 } from "./vector";

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_DAY = 86_400_000;

/**
 * The Earth-fixed unit vector toward the sun at `epochMs`, from the Astronomical Almanac's
 * low-precision formulae (within 0.02° from 1950 to 2050).
 */
export function getSunDirection(epochMs: number): Vector3 {
  "worklet";
  const days = (epochMs - J2000_EPOCH_MS) / MS_PER_DAY;
  const meanAnomaly = (357.528 + 0.9856003 * days) * RADIANS_PER_DEGREE;
  const centerDeg = 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const eclipticLon = (280.46 + 0.9856474 * days + centerDeg) * RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.0000004 * days) * RADIANS_PER_DEGREE;
  const siderealAngle = (280.46061837 + 360.98564736629 * days) * RADIANS_PER_DEGREE;

  const x = Math.cos(eclipticLon);
  const y = Math.cos(obliquity) * Math.sin(eclipticLon);
  return [
    x * Math.cos(siderealAngle) + y * Math.sin(siderealAngle),
    y * Math.cos(siderealAngle) - x * Math.sin(siderealAngle),
    Math.sin(obliquity) * Math.sin(eclipticLon),
  ];
}
