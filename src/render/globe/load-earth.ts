import {
  loadData,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import standardDayAsset from "@assets/imagery/day-4096.jpg";
import fullDayAsset from "@assets/imagery/day.jpg";
import detailAsset from "@assets/imagery/detail.png";
import standardLightsAsset from "@assets/imagery/lights-clouds-4096.jpg";
import fullLightsAsset from "@assets/imagery/lights-clouds.jpg";
import terrainAsset from "@assets/imagery/terrain.png";

import { getGroundSource, SKY_SOURCE } from "./earth-shaders";
import { createImageShader, MAP_SAMPLING } from "./image-shader";
import { createStars, type StarPatch } from "./stars";
import { supportsTextureWidth } from "./texture-probe";

/** "standard" imagery is 4096 px wide, which every GPU accepts. */
export type EarthQuality = "standard" | "full";

export type ImageShaders = Record<"day" | "lights" | "terrain" | "detail", SkShader>;

/** Holds no GPU object, so any thread can draw it; each thread uploads the images once. */
export interface Earth {
  /** Has every term, so that a screen never waits for another to compile. */
  groundEffect: SkRuntimeEffect;
  skyEffect: SkRuntimeEffect;
  imageShaders: ImageShaders;
  /** These read the nearest mipmap level, where those of `imageShaders` blend two. */
  singleLevelShaders: Pick<ImageShaders, "lights" | "detail">;
  /** Stands in for an absent child of the ground shader. */
  emptyShader: SkShader;
  stars: StarPatch[];
  textureByteCount: number;
}

const FULL_IMAGERY_WIDTH_PX = 8064;
/** The lights and clouds end 78.75° from the equator. */
const LIGHTS_SAMPLING = { ...MAP_SAMPLING, heightFraction: 7 / 8 };
const MIPMAP_OVERHEAD = 4 / 3;

const earthByQuality = new Map<EarthQuality, Promise<Earth>>();

async function loadImage(asset: number): Promise<SkImage> {
  const image = await loadData(asset, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!image) throw new Error(`Could not decode the imagery asset ${asset}.`);
  return image;
}

export function compileEffect(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error("Could not compile an Earth shader.");
  return effect;
}

function getPixelCount(image: SkImage): number {
  return image.width() * image.height();
}

async function createEarth(quality: EarthQuality): Promise<Earth> {
  const isFull = quality === "full";
  if (isFull && !supportsTextureWidth(FULL_IMAGERY_WIDTH_PX)) return loadEarth("standard");

  const [day, lights, terrain, detail] = await Promise.all([
    // Skia decodes an image when it is first drawn. Screens draw on the UI thread, so their largest
    // image is decoded here instead.
    isFull
      ? loadImage(fullDayAsset)
      : loadImage(standardDayAsset).then((image) => image.makeNonTextureImage() ?? image),
    loadImage(isFull ? fullLightsAsset : standardLightsAsset),
    loadImage(terrainAsset),
    loadImage(detailAsset),
  ]);
  const createMipmappedShaders = (mipmap: MipmapMode): Earth["singleLevelShaders"] => ({
    lights: createImageShader(lights, { ...LIGHTS_SAMPLING, mipmap }),
    detail: createImageShader(detail, { ...MAP_SAMPLING, tileY: TileMode.Repeat, mipmap }),
  });
  return {
    groundEffect: compileEffect(
      getGroundSource({ hasDay: true, hasNight: true, hasMask: true, hasRoute: true }),
    ),
    skyEffect: compileEffect(SKY_SOURCE),
    imageShaders: {
      day: createImageShader(day),
      terrain: createImageShader(terrain),
      ...createMipmappedShaders(MipmapMode.Linear),
    },
    singleLevelShaders: createMipmappedShaders(MipmapMode.Nearest),
    emptyShader: Skia.Shader.MakeColor(Skia.Color("transparent")),
    stars: createStars(),
    textureByteCount:
      getPixelCount(day) * 4 +
      getPixelCount(terrain) +
      (getPixelCount(lights) + getPixelCount(detail) * 4) * MIPMAP_OVERHEAD,
  };
}

/** Every caller shares the result, so it is never disposed. A failed load is tried again. */
export function loadEarth(quality: EarthQuality): Promise<Earth> {
  let earth = earthByQuality.get(quality);
  if (!earth) {
    earth = createEarth(quality);
    earthByQuality.set(quality, earth);
    earth.catch(() => earthByQuality.delete(quality));
  }
  return earth;
}
