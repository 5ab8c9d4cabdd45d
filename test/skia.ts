import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import type { SkData, Skia as SkiaApi } from "@shopify/react-native-skia";

// Vitest resolves "@shopify/react-native-skia" to this module. The package's own entry imports
// React Native, so this one exposes the same imperative API on CanvasKit's CPU rasteriser.
const require = createRequire(import.meta.url);
const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
Object.assign(globalThis, { CanvasKit: canvasKit });

const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
const types = require("@shopify/react-native-skia/lib/commonjs/skia/types");

export const Skia: typeof SkiaApi = JsiSkApi(canvasKit);
export const {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  FontEdging,
  FontHinting,
  FontSlant,
  FontWeight,
  FontWidth,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  PathOp,
  PointMode,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
  VertexMode,
} = types;

/** Vite gives an imported asset as its path from the repository root. */
export async function loadData<T>(assetPath: string, decode: (data: SkData) => T): Promise<T> {
  return decode(Skia.Data.fromBytes(await readFile(`.${assetPath}`)));
}
