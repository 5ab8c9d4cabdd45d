import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useRef } from "react";
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { getDegreesPerUnit, type Orbit, type OrbitLayout } from "@/core/geo/camera-orbit";
import { EARTH_RADIUS_KM, getDistanceKm, RADIANS_PER_DEGREE } from "@/core/geo/great-circle";

/** `lon` is not wrapped, so that an animation can cross the antimeridian. */
export type AnimatedOrbit = Record<keyof Orbit, SharedValue<number>>;

const TRANSITION_MS = 900;
const IDLE_TURN_MS = 120_000;
/** Smaller changes of the framing, such as one more point of a track, leave the camera still. */
const MIN_SHIFT_PT = 12;
const MIN_ZOOM_CHANGE = 0.015;

export function readOrbit(orbit: AnimatedOrbit): Orbit {
  "worklet";
  return { lat: orbit.lat.get(), lon: orbit.lon.get(), zoom: orbit.zoom.get() };
}

/** Reanimated makes the change at once under Reduce Motion. */
export function animateOrbit(orbit: AnimatedOrbit, destination: Orbit): void {
  "worklet";
  const timing = { duration: TRANSITION_MS, easing: Easing.inOut(Easing.cubic) };
  const turnCount = Math.round((orbit.lon.get() - destination.lon) / 360);
  orbit.lat.set(withTiming(destination.lat, timing));
  orbit.lon.set(withTiming(destination.lon + turnCount * 360, timing));
  orbit.zoom.set(withTiming(destination.zoom, timing));
}

function isSimilarFraming(a: Orbit, b: Orbit, layout: OrbitLayout): boolean {
  const shiftDeg = getDistanceKm(a, b) / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  return (
    Math.abs(a.zoom - b.zoom) < MIN_ZOOM_CHANGE &&
    shiftDeg < MIN_SHIFT_PT * getDegreesPerUnit(b, layout)
  );
}

interface OrbitOptions {
  framedOrbit: Orbit;
  layout: OrbitLayout;
  isActive: boolean;
  /** Turns the globe slowly. */
  isIdle: boolean;
}

/** The camera of a globe, which follows `framedOrbit` and which gestures may also move. */
export function useGlobeOrbit({
  framedOrbit,
  layout,
  isActive,
  isIdle,
}: OrbitOptions): AnimatedOrbit {
  const lat = useSharedValue(framedOrbit.lat);
  const lon = useSharedValue(framedOrbit.lon);
  const zoom = useSharedValue(framedOrbit.zoom);
  const orbit = useMemo(() => ({ lat, lon, zoom }), [lat, lon, zoom]);
  const shouldTurn = !useReducedMotion() && isIdle && isActive;

  // A focus effect, because a frozen background screen does not render again to stop the animation.
  useFocusEffect(
    useCallback(() => {
      if (!shouldTurn) return undefined;
      const turn = withTiming(lon.get() - 360, { duration: IDLE_TURN_MS, easing: Easing.linear });
      lon.set(withRepeat(turn, -1));
      return () => cancelAnimation(lon);
    }, [lon, shouldTurn]),
  );

  const appliedOrbit = useRef<Orbit | null>(framedOrbit);
  useEffect(() => {
    if (!isActive) return;
    if (shouldTurn) {
      appliedOrbit.current = null;
      lat.set(withTiming(framedOrbit.lat, { duration: TRANSITION_MS }));
      zoom.set(withTiming(framedOrbit.zoom, { duration: TRANSITION_MS }));
    } else if (
      !appliedOrbit.current ||
      !isSimilarFraming(appliedOrbit.current, framedOrbit, layout)
    ) {
      appliedOrbit.current = framedOrbit;
      animateOrbit(orbit, framedOrbit);
    }
  }, [framedOrbit, isActive, lat, layout, orbit, shouldTurn, zoom]);

  return orbit;
}
