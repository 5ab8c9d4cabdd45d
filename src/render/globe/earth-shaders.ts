// Lengths are in Earth radii and colours are gamma-encoded. Everything is `float`, because `half`
// has 16 bits on phones. The order of the uniforms is the order in earth-uniforms.ts.

/** The terms that the shaders are compiled with. A view needs only those that it shows. */
export interface EarthFeatures {
  hasDay: boolean;
  hasNight: boolean;
  hasTwilight: boolean;
  hasMask: boolean;
  hasRoute: boolean;
}

/** Sines of the sun's elevation. The day terms are zero below the first, the night terms above the second. */
export const FULL_NIGHT_SUN_SINE = -0.12;
export const FULL_DAY_SUN_SINE = 0.2;
/** The colours of the sun and the air change only between these sines. */
export const MIN_TWILIGHT_SUN_SINE = -0.31;
export const MAX_TWILIGHT_SUN_SINE = 0.39;

const SHARED_SOURCE = `
uniform float3 eye;
uniform float3 rayOrigin;
uniform float3 rayStepX;
uniform float3 rayStepY;
uniform float3 sun;
uniform float pixelAngle;
uniform float pixelRatio;

float3 getRay(float2 point) {
  return normalize(rayOrigin + point.x * rayStepX + point.y * rayStepY);
}

// Interleaved gradient noise of one 8-bit step, against banding.
float getDither(float2 point) {
  return (fract(52.9829 * fract(dot(point * pixelRatio, float2(0.0671106, 0.0058372)))) - 0.5) / 255.0;
}

// Light scattered along a ray. density is 0 for no air and 1 for a ray that grazes the ground.
float3 getAirLight(float density, float sunSine, float sunAlignment) {
  float daylight = HAS_TWILIGHT ? smoothstep(-0.26, 0.3, sunSine) : float(HAS_DAY);
  float dense = density * density;
  float3 light = mix(float3(0.07, 0.15, 0.36), float3(0.2, 0.47, 1.0), daylight) * density
    + mix(float3(0.03, 0.08, 0.08), float3(0.5, 0.4, 0.04), daylight * daylight) * dense;
  if (!HAS_TWILIGHT) return light;

  // Air reddens where the sun is low, and most of all toward the sun.
  float twilight = saturate(1.0 - abs(sunSine - 0.04) * 2.9);
  float forwardScatter = saturate(sunAlignment * 0.8 + 0.3);
  float warmth = twilight * (0.3 * twilight + 1.1 * forwardScatter * forwardScatter);
  return light + (float3(0.55, 0.08, -0.62) * dense + float3(0.3, 0.07, -0.04) * density) * warmth;
}
`;

/** The glow outside the limb, to be added to the stars. */
const SKY_SOURCE = `${SHARED_SOURCE}
uniform float atmosphereHeight;

half4 main(float2 point) {
  float3 ray = getRay(point);
  float3 closest = eye - dot(eye, ray) * ray;
  float height = saturate((length(closest) - 1.0) / atmosphereHeight);
  float density = (0.5 * exp(-height * 14.0) + 0.5 * exp(-height * 3.4)) * (1.0 - height * height);
  float3 light = getAirLight(density, dot(closest, sun), dot(ray, sun));
  return half4(max(light + getDither(point), 0.0), 1.0);
}
`;

const GROUND_SOURCE = `${SHARED_SOURCE}
uniform float longitudeOffset;
uniform float maskStrength;
uniform float2 maskCenter;
uniform float2 maskScale;
uniform float maskTexelSize;
uniform float routeOpacity;

// Each image spans the unit square.
uniform shader dayLumaImage;
uniform shader lightsCloudsImage;
uniform shader terrainChromaImage;
uniform shader detailImage;
uniform shader maskImage;
uniform shader routeImage;

const float PI = 3.14159265;
const float FULL_NIGHT_SUN_SINE = ${FULL_NIGHT_SUN_SINE};
const float FULL_DAY_SUN_SINE = ${FULL_DAY_SUN_SINE};
const float DETAIL_TILES_PER_TURN = 48.0;
const float DETAIL_MEAN_LIGHT = 0.08;
// The red of terrainChromaImage is 0.5 on the coast and changes by 0.1 per texel up to COAST_BAND.
// Beyond that it holds ruggedness on land and depth at sea.
const float COAST_BAND = 0.15;
const float TERRAIN_TEXEL_SIZE = 2.0 * PI / 4096.0;

// Longitude and southward latitude, within 130 m. One polynomial on half angles (Abramowitz and
// Stegun 4.4.47) needs none of the range reduction of two calls to atan.
float2 getAngles(float3 normal) {
  float radius = length(normal.xy) + 1e-7;
  float2 t = normal.xz / float2(radius + abs(normal.y), radius + 1.0);
  float2 s = t * t;
  float2 angles = t * (-1.999732 + s * (0.660599 + s * (-0.360282 + s * (0.170266 - s * 0.0416473))));
  return float2((angles.x + PI / 2.0) * (normal.y < 0.0 ? -1.0 : 1.0), angles.y);
}

float getLandCoverage(float2 angles, float coast, float roughness, float footprint) {
  float blur = min(0.07 * footprint / TERRAIN_TEXEL_SIZE, COAST_BAND);
  float land = saturate(0.5 + 0.5 * (coast + roughness * 0.05) / blur);
  if (HAS_MASK && abs(coast) < (COAST_BAND - 0.004) * sign(maskStrength)) {
    float2 maskPoint = (angles - maskCenter) * maskScale;
    float weight = maskStrength * saturate((0.5 - max(abs(maskPoint.x), abs(maskPoint.y))) * 10.0);
    float edge = maskImage.eval(maskPoint + 0.5).r - 0.5 + roughness * 0.5;
    float maskBlur = min(0.7 * footprint / maskTexelSize, 0.3);
    land = mix(land, saturate(0.5 + 0.5 * edge / maskBlur), weight);
  }
  return land;
}

// chroma is the difference of red and of blue from the luma.
float3 getLandColor(float2 uv, float2 chroma, float coast, float2 detail) {
  float3 color = dayLumaImage.eval(uv).r + float3(chroma.x, dot(chroma, float2(-0.508, -0.186)), chroma.y);
  float ruggedness = saturate((coast - COAST_BAND) / (0.5 - COAST_BAND));
  float vegetation = saturate(1.25 - color.r * 1.55);
  color *= 1.0 + detail.x * (0.12 + 0.95 * ruggedness);
  return color * (1.0 + detail.y * vegetation * float3(0.8, 0.52, 0.45));
}

float3 getWaterColor(float coast, float2 detail) {
  float depth = saturate((-coast - COAST_BAND) / (0.5 - COAST_BAND));
  float shore = saturate(1.0 + coast / COAST_BAND + detail.y * 0.35);
  float3 color = mix(float3(0.035, 0.215, 0.37), float3(0.015, 0.095, 0.245), depth);
  return color * (1.0 + detail.y * 0.07) + float3(0.035, 0.13, 0.075) * (shore * shore);
}

float3 getGlint(float sunAlignment, float sunSine, float viewCosine, float ripple) {
  float alignment = min((sunSine + viewCosine) * inversesqrt(2.0001 - 2.0 * sunAlignment), 1.0);
  float lobe = 1.0 / (1.0 + (1.0 - alignment) * (12.0 + 50.0 * viewCosine));
  float strength = lobe * lobe * (0.62 - 0.44 * viewCosine) * (1.0 + ripple * 0.3);
  float3 tint = mix(float3(1.6, 0.78, 0.16), float3(0.72, 0.76, 0.66), saturate(sunSine * 1.8));
  return tint * (strength * saturate(sunSine * 12.0));
}

float3 getCityLight(float radiance, float pattern, float land, float footprint) {
  float towns = mix(pattern / DETAIL_MEAN_LIGHT, 1.0, 0.1 + 0.25 * radiance * radiance);
  // From afar the mipmaps average cities with the dark land around them, which this gain restores.
  float gain = min(0.24 + footprint * 900.0, 1.3);
  float exposure = radiance * (gain + radiance * radiance * 0.62) * (0.14 + towns * land);
  float3 light = exposure * float3(1.9, 1.0, 0.34);
  return light * inversesqrt(1.0 + light * light);
}

half4 main(float2 point) {
  float3 ray = getRay(point);
  float approach = -dot(eye, ray);
  float discriminant = approach * approach - dot(eye, eye) + 1.0;
  float viewCosine = sqrt(max(discriminant, 0.0));
  float range = approach - viewCosine;
  float3 normal = eye + range * ray;
  float footprint = range * pixelAngle * inversesqrt(viewCosine + 0.02);
  float sunSine = dot(normal, sun);
  float sunAlignment = dot(ray, sun);

  // The axes are turned to the camera's meridian, which keeps the jump in longitude, and the mipmap seam
  // that it causes, on the far side.
  float2 angles = getAngles(normal);
  float2 uv = angles * float2(0.5 / PI, 1.0 / PI) + float2(longitudeOffset, 0.5);

  // An approximate Mercator projection keeps the tile's features round at high latitudes.
  float latitudeSquared = angles.y * angles.y;
  float mercatorY = uv.y * 0.5 + angles.y * latitudeSquared * (0.022 + 0.014 * latitudeSquared);
  float3 detail = detailImage.eval(float2(uv.x, mercatorY) * DETAIL_TILES_PER_TURN).rgb;
  detail.xy -= 0.5;
  // The offset hides the texel grid of magnified imagery.
  float2 warpedUv = uv + detail.yx * float2(0.00016, 0.00022);

  float3 terrain = terrainChromaImage.eval(uv).rgb - float3(0.5, 0.502, 0.502);
  float coast = terrain.x;
  float land = getLandCoverage(angles, coast, detail.y, footprint);
  float3 albedo = getWaterColor(coast, detail.xy);
  if (land > 0.0) {
    albedo = mix(albedo, getLandColor(warpedUv, terrain.yz, coast, detail.xy), land);
  }

  // Lights are above the middle level, and clouds below it.
  float overlay = lightsCloudsImage.eval(warpedUv).r * 2.0 - 1.004;
  // Close up, where their texels would show, clouds thin out.
  float closeness = saturate(1.0 - footprint * 4500.0);
  float density = detail.y * 0.5 + 1.3 - 0.5 * closeness;
  float cloud = saturate(-overlay * density - 0.035 - 0.36 * closeness * closeness) * 0.9;
  // Their picture stops short of the poles, where its mipmaps would smear into spokes.
  cloud *= saturate((0.98 - abs(normal.z)) * 30.0);
  albedo = mix(albedo, float3(0.95, 0.96, 0.98) * (1.0 + detail.x * 0.12), cloud);

  float daylight = !HAS_NIGHT ? 1.0 : !HAS_DAY ? 0.0 : smoothstep(FULL_NIGHT_SUN_SINE, FULL_DAY_SUN_SINE, sunSine);
  float3 color = float3(0.0);
  if (HAS_DAY) {
    float whiteness = HAS_TWILIGHT ? smoothstep(-0.02, 0.3, sunSine) : 1.0;
    float3 sunColor = mix(float3(1.3, 0.84, 0.52), float3(1.02, 1.0, 0.98), whiteness);
    color = albedo * sunColor * (daylight * (0.84 + 0.22 * sunSine))
      + getGlint(sunAlignment, sunSine, viewCosine, detail.y) * ((1.0 - land) * (1.0 - cloud));
  }
  if (HAS_NIGHT) {
    float luminance = dot(albedo, float3(0.35, 0.55, 0.1));
    float3 moonlit = mix(albedo, float3(luminance), 0.6) * float3(0.19, 0.27, 0.39)
      + mix(float3(0.004, 0.026, 0.07), float3(0.028, 0.04, 0.085), land);
    float darkness = HAS_DAY ? 1.0 - smoothstep(-0.07, 0.1, sunSine) : 1.0;
    // At dusk the blue sky lights the ground, and the sea mirrors it.
    color += moonlit * ((1.0 - daylight) * (1.0 + daylight * 1.6));
    color += getCityLight(max(overlay, 0.0), detail.z, land, footprint) * darkness;
  }

  float grazing = 1.0 - viewCosine;
  float haze = grazing * grazing * grazing * 0.45 + 0.0165 / (viewCosine + 0.03);
  color = color * (1.0 - haze) + getAirLight(haze, sunSine, sunAlignment);

  if (HAS_ROUTE && routeOpacity > 0.0) {
    float4 route = routeImage.eval(uv) * (routeOpacity * saturate(viewCosine * 5.0));
    color = color * (1.0 - route.a) + route.rgb;
  }

  float coverage = saturate(0.5 + discriminant / (2.0 * approach * pixelAngle));
  return half4(saturate(color + getDither(point)), 1.0) * coverage;
}
`;

export function getEarthSources(features: EarthFeatures): { ground: string; sky: string } {
  const constants = `
const bool HAS_DAY = ${features.hasDay};
const bool HAS_NIGHT = ${features.hasNight};
const bool HAS_TWILIGHT = ${features.hasTwilight};
const bool HAS_MASK = ${features.hasMask};
const bool HAS_ROUTE = ${features.hasRoute};`;
  return { ground: constants + GROUND_SOURCE, sky: constants + SKY_SOURCE };
}
