import { createRequire } from "node:module";

interface NativeHandle {
  isDeleted?(): boolean;
}

export interface SkiaObjectCounter {
  getCreatedCount(): number;
  /** Created and not yet disposed of. */
  getLiveCount(): number;
  stop(): void;
}

const require = createRequire(import.meta.url);
const { BaseHostObject, Host } = require("@shopify/react-native-skia/lib/commonjs/skia/web/Host");

/** Counts the Skia objects that are made from now on, by intercepting their base class's constructor. */
export function countSkiaObjects(): SkiaObjectCounter {
  let createdCount = 0;
  let objects: { ref?: NativeHandle }[] = [];
  const countingHost = new Proxy(Host, {
    construct(target, parameters, subclass) {
      const object = Reflect.construct(target, parameters, subclass);
      createdCount++;
      objects.push(object);
      return object;
    },
  });
  Object.setPrototypeOf(BaseHostObject, countingHost);
  return {
    getCreatedCount: () => createdCount,
    getLiveCount() {
      // Rectangles and points have no `isDeleted`: they own no WebAssembly memory.
      objects = objects.filter(({ ref }) => ref?.isDeleted?.() === false);
      return objects.length;
    },
    stop: () => Object.setPrototypeOf(BaseHostObject, Host),
  };
}
