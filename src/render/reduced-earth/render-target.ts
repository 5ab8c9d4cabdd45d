import type { SkCanvas, SkSurface } from "@shopify/react-native-skia";

import type { Viewport } from "@/core/geo/camera";

/** A surface with its canvas and its size in pixels, which would each take a native call to ask for. */
export interface RenderTarget extends Viewport {
  surface: SkSurface;
  /** It has no transform between draws. */
  canvas: SkCanvas;
}

export function toRenderTarget(surface: SkSurface): RenderTarget {
  return { surface, canvas: surface.getCanvas(), width: surface.width(), height: surface.height() };
}
