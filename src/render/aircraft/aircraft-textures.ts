import { BlendMode, type SkCanvas, Skia, VertexMode } from "@shopify/react-native-skia";

import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";
import { storePixels, type StoredPixels } from "@/render/image-slot";

import { drawLivery } from "./aircraft-livery";
import {
  type AircraftMesh,
  ATLAS_HEIGHT,
  ATLAS_WIDTH,
  CELL_PADDING,
  flattenParts,
} from "./aircraft-mesh";

export interface AircraftTextures {
  livery: StoredPixels;
  /** In model space. */
  normalMap: StoredPixels;
}

export const NORMAL_MAP_SCALE = 0.5;
const BLEED = CELL_PADDING / 2;

function drawNormalMap(canvas: SkCanvas, mesh: AircraftMesh): void {
  const paint = Skia.Paint();
  for (const part of flattenParts(mesh.root)) {
    // One call per part: MakeVertices is quadratic in the colour count on CanvasKit.
    const indices = part.bands.flat().flatMap((quad) => quad.indices);
    const start = Math.min(...indices);
    const end = Math.max(...indices) + 1;
    const vertices = Skia.MakeVertices(
      VertexMode.Triangles,
      mesh.atlasPoints.slice(start, end),
      null,
      mesh.normals
        .slice(start, end)
        .map(([x, y, z]) => Float32Array.of((x + 1) / 2, (y + 1) / 2, (z + 1) / 2, 1)),
      indices.map((index) => index - start),
    );
    // The first pass is stretched over the cell's padding, which bilinear samples at the edge read.
    const { x, y, width, height } = part.cell;
    canvas.save();
    canvas.translate(x - BLEED, y - BLEED);
    canvas.scale(1 + (2 * BLEED) / width, 1 + (2 * BLEED) / height);
    canvas.translate(-x, -y);
    canvas.drawVertices(vertices, BlendMode.Dst, paint);
    canvas.restore();
    canvas.drawVertices(vertices, BlendMode.Dst, paint);
    vertices.dispose();
  }
  paint.dispose();
}

function rasterizeAtlas(scale: number, draw: (canvas: SkCanvas) => void): StoredPixels {
  const surface = Skia.Surface.Make(ATLAS_WIDTH * scale, ATLAS_HEIGHT * scale);
  if (!surface) throw new Error(`Could not allocate the aircraft atlas at scale ${scale}.`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.scale(scale, scale);
  draw(canvas);
  const pixels = storePixels(surface.makeImageSnapshot());
  surface.dispose();
  return pixels;
}

export function createAircraftTextures(
  mesh: AircraftMesh,
  proportions: AircraftProportions,
): AircraftTextures {
  return {
    livery: rasterizeAtlas(1, (canvas) => drawLivery(canvas, mesh, proportions)),
    normalMap: rasterizeAtlas(NORMAL_MAP_SCALE, (canvas) => drawNormalMap(canvas, mesh)),
  };
}
