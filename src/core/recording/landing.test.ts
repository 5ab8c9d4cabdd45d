import { describe, expect, it } from "vitest";

import { createFix, createLeg } from "@test/recording";

import type { RecordedPoint } from "./fix-filter";
import { advanceLanding, hasLanded, INITIAL_LANDING_STATE } from "./landing";

function detectLanding(...legs: RecordedPoint[][]) {
  return hasLanded(legs.flat().reduce(advanceLanding, INITIAL_LANDING_STATE));
}

describe("landing detection", () => {
  const flight = createLeg(0, 300, 100);

  it("needs 5 min above 50 m/s and then 15 min below 15 m/s", () => {
    expect(detectLanding(flight, createLeg(300, 1200, 10, 30_000))).toBe(true);
  });

  it("waits for the whole 15 min", () => {
    expect(detectLanding(flight, createLeg(300, 1170, 10, 30_000))).toBe(false);
  });

  it("ignores hours at the gate", () => {
    expect(detectLanding(createLeg(0, 7200, 0))).toBe(false);
  });

  it("ignores a rejected take-off", () => {
    expect(detectLanding(createLeg(0, 60, 70), createLeg(60, 3600, 0, 4200))).toBe(false);
  });

  it("starts the 15 min again after a faster stretch", () => {
    const legs = [
      createLeg(300, 900, 0, 30_000),
      createLeg(900, 960, 20, 30_000),
      createLeg(960, 1560, 0, 31_200),
    ];
    expect(detectLanding(flight, ...legs)).toBe(false);
  });

  it("does not count missing fixes, even if a holding pattern ends where it began", () => {
    expect(detectLanding(flight, [createFix(2700, 30_000)])).toBe(false);
  });

  it("does not take a misplaced fix after a gap at the gate for a flight", () => {
    expect(detectLanding([createFix(0, 0)], createLeg(1200, 3600, 0, 200_000))).toBe(false);
  });

  it("is not delayed by position noise", () => {
    const noisyFixes = Array.from({ length: 200 }, (_, index) =>
      createFix(305 + index * 5, 30_000 + (index % 2) * 150),
    );
    expect(detectLanding(flight, noisyFixes)).toBe(true);
  });
});
