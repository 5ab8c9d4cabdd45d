import { plural, t } from "@lingui/core/macro";
import { Duration } from "luxon";

import type { Recording } from "@/core/recording/read-recordings";
import type { Units } from "@/core/settings/settings";
import { MINUTE_MS } from "@/core/time/durations";

import {
  convertDistance,
  formatDistance,
  formatDuration,
  formatInteger,
  formatShortLength,
} from "./format";

const KMH_PER_MPS = 3.6;

/** "2:05:09". */
export function formatElapsedTime({ startedAt }: Recording, now: number): string {
  const elapsedMs = Math.max(0, now - Date.parse(startedAt));
  return Duration.fromMillis(elapsedMs, { locale: "en-US" }).toFormat("h:mm:ss");
}

/** "8h 50m", or "6 min", which cannot be mistaken for the metres beside it. */
export function formatRecordingDuration({ startedAt, endedAt }: Recording): string {
  const durationMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  return minuteCount < 60 ? t`${minuteCount} min` : formatDuration(minuteCount);
}

/** "882 km/h" or "548 mph". */
export function formatSpeed(speedMps: number, units: Units): string {
  const speed = formatInteger(convertDistance(speedMps * KMH_PER_MPS, units));
  return units === "mi" ? t`${speed} mph` : t`${speed} km/h`;
}

export function formatPointCount(pointCount: number): string {
  const figure = formatInteger(pointCount);
  return plural(pointCount, { one: `${figure} point`, other: `${figure} points` });
}

/** "6,189 km", or "240 m" for a short walk. */
export function formatTrackLength(lengthKm: number, units: Units): string {
  return lengthKm < 1 ? formatShortLength(lengthKm * 1000, units) : formatDistance(lengthKm, units);
}
