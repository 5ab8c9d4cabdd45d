import { describe, expect, test } from "vitest";

import { AIRCRAFT_MODEL_IDS } from "@/core/aircraft/aircraft-model";
import { AIRCRAFT_PROPORTIONS } from "@/core/aircraft/aircraft-proportions";
import { getVectorLength } from "@/core/geo/vector";

import { ATLAS_HEIGHT, buildAircraftMesh, flattenParts, listVisibleIndices } from "./aircraft-mesh";
import { getFuselageTop } from "./fuselage-geometry";

describe.each(AIRCRAFT_MODEL_IDS)("the %s mesh", (modelId) => {
  const proportions = AIRCRAFT_PROPORTIONS[modelId];
  const mesh = buildAircraftMesh(proportions);

  function getExtent(axisIndex: number) {
    const coordinates = mesh.positions.map((position) => position[axisIndex]);
    return Math.max(...coordinates) - Math.min(...coordinates);
  }

  test("has the real length within 5%", () => {
    expect(getExtent(0) / proportions.length).toBeCloseTo(1, 1);
  });

  test("has the real span within 0.5%", () => {
    expect(getExtent(1) / proportions.span).toBeCloseTo(1, 2);
  });

  test("has unit normals", () => {
    for (const normal of mesh.normals) expect(getVectorLength(normal)).toBeCloseTo(1);
  });

  test("fits the texture atlas", () => {
    expect(Math.max(...mesh.atlasPoints.map((point) => point.y))).toBeLessThan(ATLAS_HEIGHT);
  });
});

test("the 747's forward fuselage rises above its main deck", () => {
  const proportions = AIRCRAFT_PROPORTIONS.b747;
  expect(getFuselageTop(proportions, 15) - getFuselageTop(proportions, 40)).toBeGreaterThan(1);
});

test.each([
  ["above", 1, "nacelle", "wing"],
  ["below", -1, "wing", "nacelle"],
])(
  "seen from %s (z = %i), the %s is drawn before the %s",
  (_, viewZ, farMaterial, nearMaterial) => {
    const mesh = buildAircraftMesh(AIRCRAFT_PROPORTIONS.a320);
    const visibleIndices = listVisibleIndices(mesh, [0, 0, viewZ]);

    function getDrawOrder(material: string) {
      const part = flattenParts(mesh.root).find((candidate) => candidate.material === material)!;
      const partIndices = new Set(part.bands.flat().flatMap((quad) => quad.indices));
      return visibleIndices.findIndex((index) => partIndices.has(index));
    }

    expect(getDrawOrder(farMaterial)).toBeGreaterThanOrEqual(0);
    expect(getDrawOrder(farMaterial)).toBeLessThan(getDrawOrder(nearMaterial));
  },
);
