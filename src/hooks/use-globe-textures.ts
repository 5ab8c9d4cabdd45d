import type { SkShader } from "@shopify/react-native-skia";
import { useCallback, useEffect, useState } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { createLandMasks, type LandMask } from "@/render/globe/land-mask";
import type { RouteGeometry } from "@/render/globe/route-geometry";
import { createRouteTexture } from "@/render/globe/route-texture";

import type { AnimatedOrbit } from "./use-globe-orbit";

/** From this zoom on, the global coastline is visibly coarse. */
const LAND_MASK_MIN_ZOOM = 0.5;
const LAND_MASK_GRID_DEG = 4;
/** Waits for the camera to settle, and lets a screen's transition finish first. */
const LAND_MASK_DELAY_MS = 250;

interface Texture {
  shader: SkShader;
}

/** The UI thread may be drawing the previous texture, so that thread disposes of it. */
function replaceTexture<T extends Texture>(slot: SharedValue<T | null>, texture: T | null): void {
  scheduleOnUI(() => {
    const previous = slot.get();
    slot.set(texture);
    previous?.shader.dispose();
  });
}

/** Keeps the previous texture until the next is ready. `createTexture` must be memoised. */
function useTexture<T extends Texture>(
  createTexture: () => Promise<T | null>,
  delayMs: number,
): SharedValue<T | null> {
  const slot = useSharedValue<T | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const texture = await createTexture();
      if (isCurrent) replaceTexture(slot, texture);
      else texture?.shader.dispose();
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [createTexture, delayMs, slot]);
  useEffect(() => () => replaceTexture(slot, null), [slot]);
  return slot;
}

/** The fine coastline around wherever the camera comes close. */
export function useGlobeLandMask(orbit: AnimatedOrbit): SharedValue<LandMask | null> {
  const [cell, setCell] = useState<string | null>(null);
  useAnimatedReaction(
    () => {
      if (orbit.zoom.get() < LAND_MASK_MIN_ZOOM) return null;
      const row = Math.round(orbit.lat.get() / LAND_MASK_GRID_DEG);
      const column = Math.round(orbit.lon.get() / LAND_MASK_GRID_DEG);
      return `${row},${column}`;
    },
    (current, previous) => {
      if (current !== null && current !== previous) scheduleOnRN(setCell, current);
    },
  );
  const createTexture = useCallback(async () => {
    if (cell === null) return null;
    const [lat, lon] = cell.split(",").map((index) => Number(index) * LAND_MASK_GRID_DEG);
    const [mask] = await createLandMasks([{ lat, lon }]);
    return mask;
  }, [cell]);
  return useTexture(createTexture, LAND_MASK_DELAY_MS);
}

export function useGlobeRouteTexture({
  routes,
  endpoints,
  lines,
}: RouteGeometry): SharedValue<Texture | null> {
  const createTexture = useCallback(
    async () => (lines ? null : { shader: await createRouteTexture(routes, endpoints) }),
    [endpoints, lines, routes],
  );
  return useTexture(createTexture, 0);
}
