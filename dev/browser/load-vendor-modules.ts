import type { InitSqlJsStatic, SqlJsStatic } from "sql.js";

interface VendorGlobals {
  CanvasKit: unknown;
  CanvasKitInit: (options: { locateFile: (name: string) => string }) => Promise<unknown>;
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

/** Loads CanvasKit and sql.js by script tag, because their Node imports break the phone bundle. */
export async function loadVendorModules(): Promise<SqlJsStatic> {
  await Promise.all([loadScript("canvaskit.js"), loadScript("sql-wasm.js")]);
  const globals = globalThis as unknown as VendorGlobals;
  globals.CanvasKit = await globals.CanvasKitInit({ locateFile });
  return globals.initSqlJs({ locateFile });
}
