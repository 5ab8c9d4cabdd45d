import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { clamp, withDecay } from "react-native-reanimated";

import { getDegreesPerUnit, type Orbit, type OrbitLayout } from "@/core/geo/camera-orbit";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";

import { animateOrbit, readOrbit, type AnimatedOrbit } from "./use-globe-orbit";

const MAX_LAT = 85;
/** Keeps a drag near a pole from spinning the globe. */
const MIN_LAT_COSINE = 0.3;
const DRAG_ACTIVATION_PT = 8;
const SCROLL_ACTIVATION_PT = 14;
/** The system's back swipe starts in this strip. */
const EDGE_WIDTH_PT = 24;
const DECELERATION = 0.996;
/** The zoom that doubles the scale. */
const ZOOM_PER_DOUBLING = 0.2;

interface GestureOptions {
  orbit: AnimatedOrbit;
  framedOrbit: Orbit;
  layout: OrbitLayout;
  maxZoom: number;
  isEnabled: boolean;
}

/** The change of the target that keeps the ground under a finger that moves by `x` and `y`. */
function getDragOffset(
  orbit: Orbit,
  layout: OrbitLayout,
  x: number,
  y: number,
): { lat: number; lon: number } {
  "worklet";
  const degreesPerPoint = getDegreesPerUnit(orbit, layout);
  const latCosine = Math.max(MIN_LAT_COSINE, Math.cos(orbit.lat * RADIANS_PER_DEGREE));
  return { lat: y * degreesPerPoint, lon: (-x * degreesPerPoint) / latCosine };
}

function createGesture({
  orbit,
  framedOrbit,
  layout,
  maxZoom,
  isEnabled,
}: GestureOptions): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId("globe-pan")
    .enabled(isEnabled)
    .averageTouches(true)
    .hitSlop({ left: -EDGE_WIDTH_PT })
    .activeOffsetX([-DRAG_ACTIVATION_PT, DRAG_ACTIVATION_PT])
    .failOffsetY([-SCROLL_ACTIVATION_PT, SCROLL_ACTIVATION_PT])
    .onChange(({ changeX, changeY }) => {
      const current = readOrbit(orbit);
      const offset = getDragOffset(current, layout, changeX, changeY);
      orbit.lat.set(clamp(current.lat + offset.lat, -MAX_LAT, MAX_LAT));
      orbit.lon.set(current.lon + offset.lon);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const factor = getDragOffset(readOrbit(orbit), layout, -1, 1);
      const latDecay = {
        velocity: velocityY,
        velocityFactor: factor.lat,
        deceleration: DECELERATION,
      };
      orbit.lat.set(withDecay({ ...latDecay, clamp: [-MAX_LAT, MAX_LAT] }));
      // Velocities stay in points, because the decay ends below one unit per second.
      orbit.lon.set(
        withDecay({ velocity: -velocityX, velocityFactor: factor.lon, deceleration: DECELERATION }),
      );
    });
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onChange(({ scaleChange }) => {
      orbit.zoom.set(
        clamp(orbit.zoom.get() + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, maxZoom),
      );
    });
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(SCROLL_ACTIVATION_PT)
    .onEnd(() => animateOrbit(orbit, framedOrbit));
  return Gesture.Simultaneous(pan, pinch, doubleTap);
}

/**
 * Drag with inertia, pinch, and a double tap that returns to `framedOrbit`. A drag that starts
 * vertically is left to the enclosing scroll view.
 */
export function useGlobeGesture(options: GestureOptions): ComposedGesture {
  return useMemo(() => createGesture(options), [options]);
}
