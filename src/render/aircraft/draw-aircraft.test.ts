import { Skia } from "@shopify/react-native-skia";
import { afterAll, expect, test } from "vitest";

import { AIRCRAFT_MODEL_IDS } from "@/core/aircraft/aircraft-model";
import { type RenderedPixels, renderPixels } from "@test/skia-pixels";

import { getEnginePositions } from "./aircraft-pose";
import { createAircraftResources, disposeAircraftResources } from "./aircraft-resources";
import { type AircraftFrame, drawAircraft } from "./draw-aircraft";
import { drawAircraftThumbnail } from "./draw-aircraft-thumbnail";

const TOP_VIEW: AircraftFrame = {
  modelId: "a320",
  center: { x: 80, y: 80 },
  lengthPx: 120,
  forward: [0, 1, 0],
  up: [0, 0, 1],
  sunDirection: [0, 0, 1],
  daylight: 1,
  timeSec: 0,
  opacity: 1,
};
const SIDE_VIEW = { forward: [1, 0, 0], up: [0, 1, 0] } as const;

const resources = createAircraftResources();
afterAll(() => disposeAircraftResources(resources));

function renderAircraft(overrides: Partial<AircraftFrame> = {}) {
  return renderPixels(160, 160, (canvas) =>
    drawAircraft(canvas, resources, { ...TOP_VIEW, ...overrides }),
  );
}

function listPixels({ width, height, getPixel }: RenderedPixels) {
  return Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const [red, green, blue, alpha] = getPixel(x, y);
    return { x, y, red, green, blue, alpha };
  }).filter((pixel) => pixel.alpha > 0);
}

test("the sunlit fuselage is opaque white", () => {
  const [red, green, blue, alpha] = renderAircraft().getPixel(80, 80);
  expect(Math.min(red, green, blue)).toBeGreaterThan(230);
  expect(alpha).toBe(255);
});

test("the fin is amber", () => {
  const [red, , blue] = renderAircraft(SIDE_VIEW).getPixel(30, 70);
  expect(red - blue).toBeGreaterThan(130);
});

test("the side that faces the sun is brighter", () => {
  const { getPixel } = renderAircraft({ sunDirection: [1, 0, 0] });
  expect(getPixel(83, 45)[0] - getPixel(76, 45)[0]).toBeGreaterThan(30);
});

test("edges have partial coverage", () => {
  const edgePixels = listPixels(renderAircraft()).filter((pixel) => pixel.alpha < 255);
  expect(edgePixels.length).toBeGreaterThan(200);
});

test("opacity applies once where parts overlap", () => {
  const alphas = listPixels(renderAircraft({ opacity: 0.4 })).map((pixel) => pixel.alpha);
  expect(Math.max(...alphas)).toBe(102);
});

test("at night the port wingtip is red and the starboard wingtip is green", () => {
  const pixels = listPixels(renderAircraft({ daylight: 0 }));
  const port = pixels.find(({ x, y }) => x === 23 && y === 84)!;
  const starboard = pixels.find(({ x, y }) => x === 136 && y === 84)!;
  expect(port.red - port.green).toBeGreaterThan(100);
  expect(starboard.green - starboard.red).toBeGreaterThan(100);
});

test("cabin windows are lit only at night", () => {
  function countWarmCabinPixels(daylight: number) {
    const pixels = listPixels(renderAircraft({ ...SIDE_VIEW, daylight }));
    return pixels.filter(({ x, red, blue }) => x > 95 && red - blue > 20).length;
  }
  expect(countWarmCabinPixels(0)).toBeGreaterThan(5);
  expect(countWarmCabinPixels(1)).toBe(0);
});

test.each([
  ["a320", 2],
  ["a380", 4],
] as const)("the %s has %i exhausts, all on the airframe", (modelId, engineCount) => {
  const { getPixel } = renderAircraft({ modelId });
  const alphas = getEnginePositions({ ...TOP_VIEW, modelId }).map(({ x, y }) => getPixel(x, y)[3]);
  expect(alphas).toEqual(Array(engineCount).fill(255));
});

test.each(AIRCRAFT_MODEL_IDS)(
  "a recorded %s thumbnail fills its box without touching the border",
  (modelId) => {
    const recorder = Skia.PictureRecorder();
    drawAircraftThumbnail(recorder.beginRecording(Skia.XYWHRect(0, 0, 96, 64)), modelId, 96, 64);
    const picture = recorder.finishRecordingAsPicture();
    const pixels = listPixels(renderPixels(96, 64, (canvas) => canvas.drawPicture(picture)));
    expect(pixels.length).toBeGreaterThan(600);
    expect(pixels.filter(({ x, y }) => x === 0 || x === 95 || y === 0 || y === 63)).toEqual([]);
  },
);
