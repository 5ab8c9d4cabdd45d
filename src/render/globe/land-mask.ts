import { FillType, Skia, type SkCanvas, type SkShader } from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { getEnclosingCenter } from "@/core/geo/camera-fit";
import type { GeoPoint } from "@/core/geo/geo-point";
import { EARTH_RADIUS_KM, getDistanceKm, RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { getVectorLength, subtractVectors, toUnitVector } from "@/core/geo/vector";
import { getCoastlineRings } from "@/core/places/coastlines";

import { createImageShader, extractRedChannel, rasterizeImage } from "./image-shader";

/** The vector coastlines of one region, rasterised about ten times finer than the global imagery. */
export interface LandMask {
  center: GeoPoint;
  lonSpanDeg: number;
  latSpanDeg: number;
  sizePx: number;
  shader: SkShader;
}

export interface ActiveLandMask {
  mask: LandMask;
  /** 0 to 1. */
  strength: number;
}

const LAT_SPAN_DEG = 15;
const MAX_SIZE_PX = 1536;
/** All the masks of one film together hold at most this many pixels (7 MB). */
const PIXEL_BUDGET = 3 * MAX_SIZE_PX ** 2;
const MERGE_DISTANCE_KM = 450;
/** A mask fades out between these distances from the camera to its centre. */
const FADE_START_KM = 3200;
const FADE_END_KM = 4600;
/** Two masks fade through the global coastline while the camera's target passes between them. */
const HANDOVER_DISTANCE_KM = 200;

function drawLand(canvas: SkCanvas, region: Omit<LandMask, "shader">): void {
  const { center, lonSpanDeg, latSpanDeg, sizePx } = region;
  const west = center.lon - lonSpanDeg / 2;
  const north = center.lat + latSpanDeg / 2;
  const rings = getCoastlineRings({
    west,
    east: west + lonSpanDeg,
    north: Math.min(90, north),
    south: Math.max(-90, north - latSpanDeg),
  });
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  for (const ring of rings) {
    const points = [];
    for (let offset = 0; offset < ring.length; offset += 2) {
      points.push({ x: ring[offset], y: ring[offset + 1] });
    }
    builder.addPoly(points, true);
  }
  const path = builder.build();
  const paint = Skia.Paint();
  paint.setColor(Skia.Color("white"));
  canvas.scale(sizePx / lonSpanDeg, -sizePx / latSpanDeg);
  canvas.translate(-west, -north);
  canvas.drawPath(path, paint);
  for (const object of [paint, path, builder]) object.dispose();
}

async function createLandMask(center: GeoPoint, sizePx: number): Promise<LandMask> {
  const lonSpanDeg = Math.min(180, LAT_SPAN_DEG / Math.cos(center.lat * RADIANS_PER_DEGREE));
  const region = {
    center: { lat: center.lat, lon: center.lon },
    lonSpanDeg,
    latSpanDeg: LAT_SPAN_DEG,
    sizePx,
  };
  const image = await rasterizeImage(sizePx, sizePx, (canvas) => drawLand(canvas, region));
  const grey = extractRedChannel(image);
  const shader = createImageShader(grey);
  image.dispose();
  grey.dispose();
  return { ...region, shader };
}

/** Masks for the places that the camera comes close to. Neighbouring `points` share one. */
export async function createLandMasks(points: readonly GeoPoint[]): Promise<LandMask[]> {
  const clusters: GeoPoint[][] = [];
  for (const point of points) {
    const cluster = clusters.find(([first]) => getDistanceKm(first, point) < MERGE_DISTANCE_KM);
    if (cluster) cluster.push(point);
    else clusters.push([point]);
  }
  const sizePx = Math.min(MAX_SIZE_PX, Math.floor(Math.sqrt(PIXEL_BUDGET / clusters.length)));
  return Promise.all(
    clusters.map((cluster) => createLandMask(getEnclosingCenter(cluster), sizePx)),
  );
}

export function disposeLandMasks(masks: readonly LandMask[]): void {
  for (const mask of masks) mask.shader.dispose();
}

/** The mask nearest to the camera's target. Its strength is continuous in the camera's position. */
export function selectLandMask(
  masks: readonly LandMask[],
  projection: Projection,
): ActiveLandMask | null {
  "worklet";
  if (masks.length === 0) return null;
  const [nearest, second] = masks
    .map((mask) => {
      const center = toUnitVector(mask.center);
      const distanceKm =
        getVectorLength(subtractVectors(center, projection.target)) * EARTH_RADIUS_KM;
      return { mask, center, distanceKm };
    })
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const rangeKm =
    getVectorLength(subtractVectors(nearest.center, projection.position)) * EARTH_RADIUS_KM;
  const strength = Math.min(
    1,
    (FADE_END_KM - rangeKm) / (FADE_END_KM - FADE_START_KM),
    second ? (second.distanceKm - nearest.distanceKm) / HANDOVER_DISTANCE_KM : 1,
  );
  return strength > 0 ? { mask: nearest.mask, strength } : null;
}
