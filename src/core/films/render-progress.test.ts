import { expect, test } from "vitest";

import { createProgressReporter, type RenderProgress } from "./render-progress";

/** 450 frames of 20 ms each, after 5 s of loading. */
function collectReports() {
  const reports: RenderProgress[] = [];
  let now = 5000;
  const reportProgress = createProgressReporter({ now: () => now }, (report) =>
    reports.push(report),
  );
  for (let frameCount = 1; frameCount <= 450; frameCount++) {
    now += 20;
    reportProgress(frameCount / 450);
  }
  return reports;
}

test("reports each percent once", () => {
  const expectedPercents = Array.from({ length: 100 }, (_, index) => index + 1);
  expect(collectReports().map((report) => report.percent)).toEqual(expectedPercents);
});

test("gives no estimate from the first few frames", () => {
  expect(collectReports()[0].remainingSec).toBeNull();
});

test("estimates the time left without the loading time", () => {
  expect(collectReports()[9]).toEqual({ percent: 10, remainingSec: 8 });
});
