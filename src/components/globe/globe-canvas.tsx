import { Canvas, Picture, Skia, useFont } from "@shopify/react-native-skia";
import { useEffect, useMemo, type ReactNode } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getOrbitLayout } from "@/core/geo/camera-orbit";
import { useIsGlobeActive } from "@/hooks/use-globe-activity";
import { useGlobeGesture } from "@/hooks/use-globe-gesture";
import { readOrbit, useGlobeOrbit } from "@/hooks/use-globe-orbit";
import { useGlobeLandMask, useGlobeRouteTexture } from "@/hooks/use-globe-textures";
import { FONT_FILES } from "@/lib/fonts";
import { drawGlobeScene, type GlobeScene } from "@/render/globe/draw-globe-scene";
import type { AircraftMarker, GlobeMarker } from "@/render/globe/draw-markers";
import type { Earth } from "@/render/globe/load-earth";
import {
  createRouteGeometry,
  getFramingOrbit,
  type GlobeFraming,
  type Route,
} from "@/render/globe/route-geometry";

export interface GlobeContent {
  /** A great circle is two vertices. With nothing to show, the globe turns slowly. */
  routes: readonly Route[];
  /** Labelled airports. Earlier ones keep their label where there is no room for all. */
  markers?: readonly GlobeMarker[];
  aircraft?: AircraftMarker | null;
  /** Epoch milliseconds. Without it the globe is lit from beside the camera. */
  sunTime?: number;
  /** "globe" turns the whole globe toward the routes; "routes" zooms to fit them. */
  framing: GlobeFraming;
  isInteractive?: boolean;
  /** The height in points that a header covers. */
  insetTop?: number;
  /** Called when the globe has faded in with all its routes. */
  onReady?: () => void;
}

interface GlobeCanvasProps extends GlobeContent {
  earth: Earth;
  width: number;
  height: number;
}

const LABEL_FONT_SIZE = 12;
const FADE_IN_MS = 450;
/** A route texture blurs beyond this zoom. */
const ROUTE_TEXTURE_MAX_ZOOM = 0.2;
const NO_MARKERS: readonly GlobeMarker[] = [];

export function GlobeCanvas({
  earth,
  width,
  height,
  routes,
  markers: allMarkers = NO_MARKERS,
  aircraft = null,
  sunTime,
  framing,
  isInteractive = false,
  insetTop = 0,
  onReady,
}: GlobeCanvasProps): ReactNode {
  const isActive = useIsGlobeActive();
  const labelFont = useFont(FONT_FILES["GeistMono-Medium"], LABEL_FONT_SIZE);
  const layout = useMemo(
    () => getOrbitLayout({ width, height }, insetTop),
    [width, height, insetTop],
  );
  const geometry = useMemo(() => createRouteGeometry(routes, framing), [routes, framing]);
  const markers = useMemo(
    () => [...new Map(allMarkers.map((marker) => [marker.label, marker])).values()],
    [allMarkers],
  );
  const framedOrbit = useMemo(
    () => getFramingOrbit(geometry, aircraft ? [...markers, aircraft] : markers, framing, layout),
    [aircraft, framing, geometry, layout, markers],
  );

  const isIdle = geometry.routes.length === 0 && markers.length === 0 && !aircraft;
  const orbit = useGlobeOrbit({ framedOrbit, layout, isActive, isIdle });
  const maxZoom = geometry.lines ? 1 : ROUTE_TEXTURE_MAX_ZOOM;
  const gesture = useGlobeGesture({
    orbit,
    framedOrbit,
    layout,
    maxZoom,
    isEnabled: isInteractive,
  });
  const landMask = useGlobeLandMask(orbit);
  const routeTexture = useGlobeRouteTexture(geometry);

  const latestScene = useMemo<GlobeScene>(
    () => ({
      earth,
      layout,
      pixelRatio: PixelRatio.get(),
      lines: geometry.lines ?? [],
      dots: geometry.lines && markers.length === 0 && !aircraft ? geometry.endpoints : [],
      markers,
      labelFont: markers.length > 0 ? labelFont : null,
      aircraft,
      sunTime: sunTime ?? null,
    }),
    [aircraft, earth, geometry, labelFont, layout, markers, sunTime],
  );
  const scene = useSharedValue<GlobeScene | null>(null);
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (!isActive) return;
    scene.set(latestScene);
    opacity.set(withTiming(1, { duration: FADE_IN_MS }));
  }, [isActive, latestScene, opacity, scene]);

  const hasRouteLines = geometry.lines !== null;
  useAnimatedReaction(
    () => opacity.get() === 1 && (hasRouteLines || routeTexture.get() !== null),
    (isReady, wasReady) => {
      if (isReady && !wasReady && onReady) scheduleOnRN(onReady);
    },
  );

  // Runs on the UI thread, and only when one of these shared values changes.
  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    const currentScene = scene.get();
    const textures = { landMask: landMask.get(), routeTexture: routeTexture.get()?.shader ?? null };
    if (currentScene) drawGlobeScene(canvas, currentScene, readOrbit(orbit), textures);
    const recording = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recording;
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // New children make the canvas draw again.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        {/* In Display P3, Skia would convert the textures that hold data as if they held colours. */}
        <Canvas colorSpace="srgb" style={{ width, height }}>
          {content}
        </Canvas>
      </Animated.View>
    </GestureDetector>
  );
}
