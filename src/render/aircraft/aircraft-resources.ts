import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkRuntimeEffect,
  type SkShader,
  TileMode,
} from "@shopify/react-native-skia";

import type { AircraftModelId } from "@/core/aircraft/aircraft-model";
import { AIRCRAFT_PROPORTIONS } from "@/core/aircraft/aircraft-proportions";
import { createImageSlot, type ImageSlot } from "@/render/image-slot";

import { type AircraftMesh, buildAircraftMesh } from "./aircraft-mesh";
import { AIRCRAFT_SHADER } from "./aircraft-shader";
import { createAircraftTextures, type AircraftTextures } from "./aircraft-textures";

interface ModelResources {
  mesh: AircraftMesh;
  textures: AircraftTextures;
}

export interface AircraftResources {
  effect: SkRuntimeEffect;
  /** Radial gradients of radius 1 around the origin. */
  glows: Record<"red" | "green" | "white", SkShader>;
  models: Map<AircraftModelId, ModelResources>;
  liveryImage: ImageSlot;
  normalMapImage: ImageSlot;
}

function createGlowShader(red: number, green: number, blue: number): SkShader {
  const tints = [0.95, 0.36, 0.1, 0].map((alpha) => Float32Array.of(red, green, blue, alpha));
  const colors = [Float32Array.of(1, 1, 1, 1), ...tints];
  return Skia.Shader.MakeRadialGradient(
    { x: 0, y: 0 },
    1,
    colors,
    [0.04, 0.13, 0.27, 0.55, 1],
    TileMode.Clamp,
  );
}

export function createAircraftResources(): AircraftResources {
  const effect = Skia.RuntimeEffect.Make(AIRCRAFT_SHADER);
  if (!effect) throw new Error("AIRCRAFT_SHADER failed to compile.");
  const glows = {
    red: createGlowShader(1, 0.16, 0.12),
    green: createGlowShader(0.1, 1, 0.45),
    white: createGlowShader(0.88, 0.93, 1),
  };
  return {
    effect,
    glows,
    models: new Map(),
    liveryImage: createImageSlot(),
    normalMapImage: createImageSlot(),
  };
}

/** Builds the model's mesh and textures on first use. */
export function getModelResources(
  resources: AircraftResources,
  modelId: AircraftModelId,
): ModelResources {
  let model = resources.models.get(modelId);
  if (!model) {
    const proportions = AIRCRAFT_PROPORTIONS[modelId];
    const mesh = buildAircraftMesh(proportions);
    model = { mesh, textures: createAircraftTextures(mesh, proportions) };
    resources.models.set(modelId, model);
  }
  return model;
}

/** The caller disposes of the shader. */
export function createAircraftShader(
  { effect, liveryImage, normalMapImage }: AircraftResources,
  { livery, normalMap }: AircraftTextures,
  uniforms: number[],
): SkShader {
  const children = [liveryImage.getImage(livery), normalMapImage.getImage(normalMap)].map((image) =>
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
  );
  const shader = effect.makeShaderWithChildren(uniforms, children);
  for (const child of children) child.dispose();
  return shader;
}

export function disposeAircraftResources(resources: AircraftResources): void {
  const { effect, glows, liveryImage, normalMapImage } = resources;
  for (const object of [effect, ...Object.values(glows), liveryImage, normalMapImage])
    object.dispose();
  resources.models.clear();
}
