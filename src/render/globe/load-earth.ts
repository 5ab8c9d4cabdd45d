import {
  loadData,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from "@shopify/react-native-skia";

import standardLumaAsset from "@assets/imagery/day-luma-4096.jpg";
import fullLumaAsset from "@assets/imagery/day-luma.jpg";
import detailAsset from "@assets/imagery/detail.png";
import standardLightsAsset from "@assets/imagery/lights-clouds-4096.jpg";
import fullLightsAsset from "@assets/imagery/lights-clouds.jpg";
import terrainChromaAsset from "@assets/imagery/terrain-chroma.png";

import { ALL_FEATURES, getEarthEffects, type EarthEffects } from "./earth-effects";
import { createImageShader, MAP_SAMPLING } from "./image-shader";
import { createStars, type StarPatch } from "./stars";
import { supportsTextureWidth } from "./texture-probe";

/** "standard" imagery is 4096 px wide, which every GPU accepts. */
export type EarthQuality = "standard" | "full";

export type ImageShaders = Record<"dayLuma" | "lights" | "terrainChroma" | "detail", SkShader>;

/** Holds no GPU object, so any thread can draw it; each thread uploads the images once. */
export interface Earth extends EarthEffects {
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

function getPixelCount(image: SkImage): number {
  return image.width() * image.height();
}

async function createEarth(quality: EarthQuality): Promise<Earth> {
  const isFull = quality === "full";
  if (isFull && !supportsTextureWidth(FULL_IMAGERY_WIDTH_PX)) return loadEarth("standard");

  const [dayLuma, lights, terrainChroma, detail] = await Promise.all([
    loadImage(isFull ? fullLumaAsset : standardLumaAsset),
    loadImage(isFull ? fullLightsAsset : standardLightsAsset),
    // Skia decodes an image when it is first drawn. Screens draw on the UI thread, so their largest
    // image is decoded here instead.
    loadImage(terrainChromaAsset).then((image) =>
      isFull ? image : (image.makeNonTextureImage() ?? image),
    ),
    loadImage(detailAsset),
  ]);
  const createMipmappedShaders = (mipmap: MipmapMode): Earth["singleLevelShaders"] => ({
    lights: createImageShader(lights, { ...LIGHTS_SAMPLING, mipmap }),
    detail: createImageShader(detail, { ...MAP_SAMPLING, tileY: TileMode.Repeat, mipmap }),
  });
  return {
    // With every term, so that a screen never waits for another shader to compile.
    ...getEarthEffects(ALL_FEATURES),
    imageShaders: {
      dayLuma: createImageShader(dayLuma),
      terrainChroma: createImageShader(terrainChroma),
      ...createMipmappedShaders(MipmapMode.Linear),
    },
    singleLevelShaders: createMipmappedShaders(MipmapMode.Nearest),
    emptyShader: Skia.Shader.MakeColor(Skia.Color("transparent")),
    stars: createStars(),
    textureByteCount:
      getPixelCount(dayLuma) +
      getPixelCount(terrainChroma) * 4 +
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
