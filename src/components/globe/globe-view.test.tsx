import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useState, type ComponentProps } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { drawGlobeScene } from "@/render/globe/draw-globe-scene";

import { GlobeView } from "./globe-view";

jest.mock("@/render/globe/load-earth", () => ({ loadEarth: async () => ({}) }));
jest.mock("@/render/globe/draw-globe-scene", () => ({ drawGlobeScene: jest.fn() }));

type Props = Partial<ComponentProps<typeof GlobeView>>;

const createRoute = (...lons: number[]) =>
  lons.map((lon) => ({ lat: 10, lon, altM: null, t: null, isBridged: false }));
const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const getLastOrbit = () => jest.mocked(drawGlobeScene).mock.lastCall![2];

async function countFrames(durationMs: number): Promise<number> {
  jest.mocked(drawGlobeScene).mockClear();
  await advanceTime(durationMs);
  return jest.mocked(drawGlobeScene).mock.calls.length;
}

/** Returns a function that changes the props. */
async function renderGlobe(initialProps: Props) {
  let setProps: (props: Props) => void;
  function GlobeRoute() {
    const [props, setState] = useState(initialProps);
    setProps = setState;
    return <GlobeView accessibilityLabel="Globe" framing="routes" routes={[]} {...props} />;
  }
  renderRouter(
    { _layout: () => <Stack />, index: GlobeRoute, other: () => null },
    { wrapper: GestureHandlerRootView },
  );
  fireEvent(screen.getByRole("img"), "layout", {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  await advanceTime(0);
  await advanceTime(2000);
  return (props: Props) => act(() => setProps(props));
}

test("a still globe draws no further frame", async () => {
  await renderGlobe({ routes: [createRoute(0, 40)] });
  expect(drawGlobeScene).toHaveBeenCalled();
  expect(await countFrames(1000)).toBe(0);
});

test("a globe without routes turns", async () => {
  await renderGlobe({});
  expect(await countFrames(1000)).toBeGreaterThan(30);
});

test("it stops turning under another screen", async () => {
  await renderGlobe({});
  act(() => router.push("/other"));
  await advanceTime(100);
  expect(await countFrames(1000)).toBe(0);
});

test("it eases to new routes by the shorter way", async () => {
  const setProps = await renderGlobe({ routes: [createRoute(130, 170)] });
  setProps({ routes: [createRoute(-170, -130)] });
  expect(await countFrames(2000)).toBeGreaterThan(20);
  expect(getLastOrbit().lon).toBeCloseTo(210, 0);
});

test("a drag to the right turns the view west, and it then comes to rest", async () => {
  await renderGlobe({ routes: [createRoute(0, 40)], isInteractive: true });
  fireGestureHandler(getByGestureTestId("globe-pan"), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 60 },
    { translationX: 60, velocityX: 500 },
  ]);
  await advanceTime(3000);
  expect(getLastOrbit().lon).toBeLessThan(10);
  expect(await countFrames(1000)).toBe(0);
});

test("it stops turning at the first route", async () => {
  const setProps = await renderGlobe({});
  setProps({ routes: [createRoute(80, 120)] });
  await advanceTime(2000);
  expect(getLastOrbit().lon).toBeCloseTo(100, 0);
  expect(await countFrames(1000)).toBe(0);
});

test("it reports once that it has faded in", async () => {
  const onReady = jest.fn();
  await renderGlobe({ routes: [createRoute(0, 40)], onReady });
  expect(onReady).toHaveBeenCalledTimes(1);
});
