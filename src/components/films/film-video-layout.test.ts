import { expect, test } from "vitest";

import { FILM_HEIGHT_PX } from "@/core/films/timeline/film-input";

import { getVideoLayout } from "./film-video-layout";

const CREDIT_LINE_BOTTOM_PX = 1600;

test.each([
  { width: 320, height: 568, insetTop: 20, controlsHeight: 116 },
  { width: 375, height: 667, insetTop: 20, controlsHeight: 116 },
  { width: 360, height: 720, insetTop: 24, controlsHeight: 164 },
])("the credit line is above the controls at $width × $height", (screen) => {
  const { height, marginTop } = getVideoLayout(screen);
  const creditLineBottom = marginTop + (height * CREDIT_LINE_BOTTOM_PX) / FILM_HEIGHT_PX;
  expect(creditLineBottom).toBeLessThan(screen.height - screen.controlsHeight);
});

test("the film does not move under the header of a short screen", () => {
  const screen = { width: 320, height: 568, insetTop: 20, controlsHeight: 116 };
  expect(getVideoLayout(screen).marginTop).toBeCloseTo(0);
});

test("the film starts below the status bar of a tall screen", () => {
  const screen = { width: 390, height: 844, insetTop: 47, controlsHeight: 150 };
  expect(getVideoLayout(screen).marginTop).toBeGreaterThanOrEqual(screen.insetTop);
});
