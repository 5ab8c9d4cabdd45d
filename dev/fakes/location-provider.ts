import { sql } from "drizzle-orm";

import { getFlight } from "@/core/flights/read-flights";
import { recordFixes, startRecording, stopRecording } from "@/core/recording/phone-recording";
import { findActiveRecording, type Recording } from "@/core/recording/read-recordings";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/core/time/durations";
import type { Database } from "@/db/database";
import type {
  LocationFix,
  LocationPermissions,
  LocationProvider,
} from "@/services/location-provider";
import type { BaseServices } from "@/services/services";

import { setFakeClock } from "./clock";
import { defineAction, defineCondition } from "./controls";
import { simulateFix, simulateFlight, simulateWalk } from "./simulated-track";

const GRANTED: LocationPermissions = {
  areServicesEnabled: true,
  foreground: "granted",
  background: "granted",
  isPrecise: true,
};
const NOT_ASKED = { ...GRANTED, foreground: "askable", background: "askable" } as const;

const PERMISSIONS = {
  grantsWhenAsked: NOT_ASKED,
  deniesWhenAsked: NOT_ASKED,
  granted: GRANTED,
  denied: { ...GRANTED, foreground: "denied", background: "denied" },
  allowOnce: { ...GRANTED, background: "denied" },
  approximate: { ...GRANTED, isPrecise: false },
  servicesOff: { ...GRANTED, areServicesEnabled: false },
} satisfies Record<string, LocationPermissions>;

const ACCURACY_M = { good: 8, weak: 240 };
const FIXES_PER_BATCH = 15;

const permission = defineCondition(
  "locationPermission",
  "Location permission",
  Object.keys(PERMISSIONS) as (keyof typeof PERMISSIONS)[],
);
const movement = defineCondition("locationMovement", "GPS replay", ["walk", "flight"]);
const speed = defineCondition("locationSpeed", "GPS replay speed", ["1", "10", "60", "300"]);
const signal = defineCondition("locationSignal", "GPS signal", ["good", "weak", "outage"]);

/** One fix a second of the chosen movement, after `startTime` and up to `endTime`. */
export function simulateFixes(
  database: Database,
  recording: Pick<Recording, "flightId" | "startedAt">,
  period: { startTime: number; endTime: number; accuracyM: number },
): LocationFix[] {
  const flight = getFlight(database, recording.flightId);
  const simulateMotion = movement.get() === "walk" ? simulateWalk : simulateFlight;
  const startTime = Math.max(period.startTime, period.endTime - DAY_MS);
  const fixCount = Math.max(0, Math.floor((period.endTime - startTime) / SECOND_MS));
  return Array.from({ length: fixCount }, (_, index) => {
    const t = startTime + (index + 1) * SECOND_MS;
    const elapsedSec = (t - Date.parse(recording.startedAt)) / SECOND_MS;
    return simulateFix(simulateMotion(flight, elapsedSec), t, period.accuracyM);
  });
}

export interface FakeLocationProvider extends LocationProvider {
  isRunning(): boolean;
  /** Delivers the fixes of the time that has passed since the last delivery. */
  deliverFixes(): Promise<void>;
}

export function createFakeLocationProvider({
  database,
  clock,
}: Pick<BaseServices, "database" | "clock">): FakeLocationProvider {
  let timer: ReturnType<typeof setInterval> | null = null;
  let deliveredTime = 0;

  function takeDueFixes(): LocationFix[] {
    const startTime = deliveredTime;
    deliveredTime += Math.floor((clock.now() - startTime) / SECOND_MS) * SECOND_MS;
    const recording = findActiveRecording(database);
    const strength = signal.get();
    if (!recording || strength === "outage" || permission.get() !== "granted") return [];
    const period = { startTime, endTime: deliveredTime, accuracyM: ACCURACY_M[strength] };
    return simulateFixes(database, recording, period);
  }

  function handleTick(): void {
    const skippedMs = (Number(speed.get()) - 1) * SECOND_MS;
    if (skippedMs > 0) setFakeClock(clock.now() + skippedMs);
    void locationProvider.deliverFixes();
  }

  const locationProvider: FakeLocationProvider = {
    isRunning: () => timer !== null,
    getPermissions: async () => PERMISSIONS[permission.get()],

    async requestForegroundPermission() {
      if (permission.get() === "grantsWhenAsked") permission.set("granted");
      if (permission.get() === "deniesWhenAsked") permission.set("denied");
    },

    requestBackgroundPermission: async () => {},

    async startUpdates() {
      if (timer !== null) return;
      deliveredTime = clock.now();
      timer = setInterval(handleTick, SECOND_MS);
    },

    async stopUpdates() {
      if (timer !== null) clearInterval(timer);
      timer = null;
    },

    async deliverFixes() {
      const fixes = takeDueFixes();
      for (let index = 0; index < fixes.length; index += FIXES_PER_BATCH) {
        const batch = fixes.slice(index, index + FIXES_PER_BATCH);
        if (!(await recordFixes({ database, clock, locationProvider }, batch))) return;
      }
    },
  };
  return locationProvider;
}

defineAction({ key: "startRecording", run: startRecording });
defineAction({ key: "stopRecording", run: stopRecording });

defineAction({
  key: "advanceRecording",
  label: "Record for 30 min",
  async run({ clock, locationProvider }, minuteCount: number = 30) {
    setFakeClock(clock.now() + minuteCount * MINUTE_MS);
    await (locationProvider as FakeLocationProvider).deliverFixes();
  },
});

defineAction({
  key: "rejectDatabaseWrites",
  run: ({ database }, isRejecting: boolean = true) =>
    void database.run(sql.raw(`PRAGMA query_only = ${isRejecting}`)),
});
