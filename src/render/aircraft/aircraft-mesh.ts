import type { SkPoint, SkRect } from "@shopify/react-native-skia";

import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from "@/core/geo/vector";

import { type AircraftPart, type Material, mirrorPart } from "./aircraft-part";
import { buildStarboardEngines } from "./engine-geometry";
import { loftFuselage } from "./fuselage-geometry";
import { buildTail } from "./tail-geometry";
import { buildStarboardWing } from "./wing-geometry";

export const ATLAS_WIDTH = 768;
export const ATLAS_HEIGHT = 576;
/** Keeps bilinear samples of one atlas cell from reading its neighbours. */
export const CELL_PADDING = 6;

const CELL_SIZES: Record<Material, readonly [number, number]> = {
  fuselage: [768, 176],
  wing: [384, 144],
  fin: [128, 128],
  tailplane: [96, 96],
  nacelle: [96, 96],
  cowling: [96, 96],
  propeller: [96, 96],
  fairing: [32, 32],
};

interface Quad {
  normal: Vector3;
  /** Two triangles. */
  indices: number[];
}

export interface MeshPart extends Pick<
  AircraftPart,
  "material" | "axis" | "anchor" | "jointNormal"
> {
  cell: SkRect;
  /** The quads between each pair of consecutive rings. */
  bands: Quad[][];
  children: MeshPart[];
}

export interface AircraftMesh {
  positions: Vector3[];
  normals: Vector3[];
  atlasPoints: SkPoint[];
  root: MeshPart;
}

function buildPartTree(proportions: AircraftProportions): AircraftPart {
  const engines = buildStarboardEngines(proportions);
  const starboardParts =
    proportions.engines.type === "rear"
      ? [buildStarboardWing(proportions, []), ...engines]
      : [buildStarboardWing(proportions, engines)];
  return {
    ...loftFuselage(proportions),
    material: "fuselage",
    anchor: [0, 0, 0],
    jointNormal: [0, 0, 1],
    children: [...starboardParts, ...starboardParts.map(mirrorPart), ...buildTail(proportions)],
  };
}

export function flattenParts<Part extends { children: Part[] }>(part: Part): Part[] {
  return [part, ...part.children.flatMap(flattenParts)];
}

/** Shelf packing, tallest cells first. */
function packAtlasCells(parts: AircraftPart[]): SkRect[] {
  const sizes = parts.map((part, index) => ({ index, size: CELL_SIZES[part.material] }));
  const cells: SkRect[] = [];
  let x = 0;
  let y = 0;
  let shelfHeight = 0;
  for (const { index, size } of sizes.sort((a, b) => b.size[1] - a.size[1])) {
    if (x + size[0] > ATLAS_WIDTH) [x, y, shelfHeight] = [0, y + shelfHeight, 0];
    cells[index] = {
      x: x + CELL_PADDING,
      y: y + CELL_PADDING,
      width: size[0] - 2 * CELL_PADDING,
      height: size[1] - 2 * CELL_PADDING,
    };
    x += size[0];
    shelfHeight = Math.max(shelfHeight, size[1]);
  }
  return cells;
}

function getVertexNormal(
  { rings, axis }: AircraftPart,
  ringIndex: number,
  columnIndex: number,
): Vector3 {
  const ring = rings[ringIndex];
  const previousRing = rings[ringIndex - 1] ?? ring;
  const nextRing = rings[ringIndex + 1] ?? ring;
  // A body of revolution is smooth across its seam; an airfoil's seam is its sharp trailing edge.
  const isRevolution = axis[0] === 1;
  const previous = ring[columnIndex - 1] ?? ring[isRevolution ? ring.length - 2 : 0];
  const next = ring[columnIndex + 1] ?? ring[isRevolution ? 1 : columnIndex];
  const alongAxis = subtractVectors(nextRing[columnIndex], previousRing[columnIndex]);
  const normal = getCrossProduct(alongAxis, subtractVectors(next, previous));
  const isApex = getDotProduct(normal, normal) === 0;
  return isApex ? [ringIndex === 0 ? -1 : 1, 0, 0] : normalizeVector(normal);
}

function buildBands({ rings }: AircraftPart, firstIndex: number): Quad[][] {
  return rings.slice(1).map((nextRing, ringIndex) => {
    const ring = rings[ringIndex];
    return ring.slice(1).map((_, column) => {
      const index = firstIndex + ringIndex * ring.length + column;
      const nextIndex = index + ring.length;
      return {
        normal: getCrossProduct(
          subtractVectors(nextRing[column], ring[column + 1]),
          subtractVectors(nextRing[column + 1], ring[column]),
        ),
        indices: [index, nextIndex, nextIndex + 1, index, nextIndex + 1, index + 1],
      };
    });
  });
}

export function buildAircraftMesh(proportions: AircraftProportions): AircraftMesh {
  const tree = buildPartTree(proportions);
  const parts = flattenParts(tree);
  const cells = packAtlasCells(parts);
  const positions: Vector3[] = [];
  const normals: Vector3[] = [];
  const atlasPoints: SkPoint[] = [];

  function appendPart(part: AircraftPart): MeshPart {
    const { material, axis, anchor, jointNormal } = part;
    const cell = cells[parts.indexOf(part)];
    const bands = buildBands(part, positions.length);
    part.rings.forEach((ring, ringIndex) =>
      ring.forEach((position, columnIndex) => {
        positions.push(position);
        normals.push(getVertexNormal(part, ringIndex, columnIndex));
        atlasPoints.push({
          x: cell.x + cell.width * part.ringCoordinates[ringIndex],
          y: cell.y + cell.height * part.columnCoordinates[columnIndex],
        });
      }),
    );
    return {
      material,
      axis,
      anchor,
      jointNormal,
      cell,
      bands,
      children: part.children.map(appendPart),
    };
  }

  return { positions, normals, atlasPoints, root: appendPart(tree) };
}

/** Returns the vertex indices of the front-facing triangles, back to front. `view` points toward the viewer. */
export function listVisibleIndices(mesh: AircraftMesh, view: Vector3): number[] {
  const [viewX, viewY, viewZ] = view;
  const visibleIndices: number[] = [];

  function appendPart(part: MeshPart): void {
    const children = [...part.children].sort(
      (a, b) => getDotProduct(a.anchor, view) - getDotProduct(b.anchor, view),
    );
    const isInFront = (child: MeshPart): boolean => getDotProduct(child.jointNormal, view) > 0;
    children.filter((child) => !isInFront(child)).forEach(appendPart);
    for (const band of getDotProduct(part.axis, view) > 0
      ? part.bands
      : [...part.bands].reverse()) {
      for (const { normal, indices } of band) {
        // A spread would cost an iterator per quad of every frame.
        if (normal[0] * viewX + normal[1] * viewY + normal[2] * viewZ > 0)
          visibleIndices.push(
            indices[0],
            indices[1],
            indices[2],
            indices[3],
            indices[4],
            indices[5],
          );
      }
    }
    children.filter(isInFront).forEach(appendPart);
  }

  appendPart(mesh.root);
  return visibleIndices;
}
