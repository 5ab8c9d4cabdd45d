import type { CanvasKit } from "canvaskit-wasm";
import type { InitSqlJsStatic, SqlJsStatic } from "sql.js";

interface VendorGlobals {
  CanvasKit: CanvasKit;
  CanvasKitInit: (options: { locateFile: (name: string) => string }) => Promise<CanvasKit>;
  initSqlJs: InitSqlJsStatic;
}

function locateFile(name: string): string {
  return `/vendor/${name}`;
}

function loadScript(name: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = locateFile(name);
    script.addEventListener("load", resolve);
    script.addEventListener("error", () => reject(new Error(`Failed to load ${script.src}`)));
    document.head.append(script);
  });
}

/** captureView reads a canvas after compositing, by which time WebGL would have cleared it. */
function preserveDrawingBuffers(canvasKit: CanvasKit): void {
  const createSurface = canvasKit.MakeWebGLCanvasSurface.bind(canvasKit);
  canvasKit.MakeWebGLCanvasSurface = (canvas, colorSpace) =>
    createSurface(canvas, colorSpace, { preserveDrawingBuffer: 1 });
}

/** Loads CanvasKit and sql.js by script tag, because their Node imports break the phone bundle. */
export async function loadVendorModules(): Promise<SqlJsStatic> {
  await Promise.all([loadScript("canvaskit.js"), loadScript("sql-wasm.js")]);
  const globals = globalThis as unknown as VendorGlobals;
  globals.CanvasKit = await globals.CanvasKitInit({ locateFile });
  preserveDrawingBuffers(globals.CanvasKit);
  return globals.initSqlJs({ locateFile });
}
