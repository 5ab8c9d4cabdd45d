import { NORMAL_MAP_SCALE } from "./aircraft-textures";

/** Directions are unit vectors in model space, where z is up. Colours are linear until the last line. */
export const AIRCRAFT_SHADER = `
uniform shader livery;
uniform shader normalMap;
uniform float3 viewDirection;
uniform float3 keyDirection;
uniform float3 halfwayDirection;
uniform float3 keyColor;
uniform float3 skyColor;
uniform float3 groundColor;
uniform float cabinLight;

const half3 ACCENT = half3(0.923, 0.40, 0.062);
const half3 DARK = half3(0.012, 0.016, 0.026);
const half3 CABIN = half3(2.6, 1.6, 0.62);

half4 main(float2 atlasPoint) {
  half4 texel = livery.eval(atlasPoint);
  half3 finish = texel.rgb / max(texel.a, 0.004);
  float3 normal = normalize(normalMap.eval(atlasPoint * ${NORMAL_MAP_SCALE}).rgb * 2.0 - 1.0);
  half3 albedo = mix(DARK, mix(half3(0.92), ACCENT, finish.g), finish.r * finish.r);

  float facing = saturate(dot(normal, viewDirection));
  float diffuse = saturate((dot(normal, keyDirection) + 0.12) / 1.12);
  float3 ambient = mix(groundColor, skyColor, normal.z * 0.5 + 0.5) * (0.6 + 0.55 * facing);
  float3 light = keyColor * diffuse + ambient;
  // Keeps the accent paint saturated in blue shade and lit at night, as logo lights do.
  light = mix(light, float3(light.g * 0.8 + 0.34), finish.g * 0.8);

  float highlight = saturate(dot(normal, halfwayDirection));
  float grazing = 1.0 - facing;
  float3 sheen = keyColor * diffuse * 0.55 * pow(highlight, 64.0) + skyColor * 0.3 * (grazing * grazing * grazing);
  float3 color = albedo * light + sheen * (0.3 + 0.7 * albedo) + CABIN * finish.b * finish.b * cabinLight;

  float3 excess = max(color - 0.75, 0.0);
  color = min(color, 0.75) + excess / (1.0 + 3.2 * excess);
  return half4(half3(sqrt(saturate(color))) * texel.a, texel.a);
}`;
