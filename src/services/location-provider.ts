import type { GeoPoint } from "@/core/geo/geo-point";

/** A position as a receiver reported it, before any filtering. */
export interface LocationFix extends GeoPoint {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  /** The horizontal radius of uncertainty. Null or not positive for an invalid fix. */
  accuracyM: number | null;
  speedMps: number | null;
}

/** `askable`: not granted, and the system would show its prompt. */
export type PermissionState = "granted" | "askable" | "denied";

export interface LocationPermissions {
  areServicesEnabled: boolean;
  foreground: PermissionState;
  background: PermissionState;
  isPrecise: boolean;
}

/** The phone's GPS. Fixes go to the background task, which passes them to `recordFixes`. */
export interface LocationProvider {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Safe to call while updates run. Android allows it only while the app is visible. */
  startUpdates(): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
}
