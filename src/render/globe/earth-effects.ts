import { Skia, type SkRuntimeEffect } from "@shopify/react-native-skia";

import { getEarthSources, type EarthFeatures } from "./earth-shaders";

export interface EarthEffects {
  groundEffect: SkRuntimeEffect;
  skyEffect: SkRuntimeEffect;
}

export const ALL_FEATURES: EarthFeatures = {
  hasDay: true,
  hasNight: true,
  hasTwilight: true,
  hasMask: true,
  hasRoute: true,
};

const effectsByFeatures = new Map<string, EarthEffects>();

function compileEffect(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error("Could not compile an Earth shader.");
  return effect;
}

/** Each set of features is compiled on first use and never disposed. */
export function getEarthEffects(features: EarthFeatures): EarthEffects {
  const key = JSON.stringify(features);
  let effects = effectsByFeatures.get(key);
  if (!effects) {
    const { ground, sky } = getEarthSources(features);
    effects = { groundEffect: compileEffect(ground), skyEffect: compileEffect(sky) };
    effectsByFeatures.set(key, effects);
  }
  return effects;
}
