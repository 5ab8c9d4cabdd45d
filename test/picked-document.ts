import { createMemoryFileStore } from "@dev/fakes/file-store";

import { createTestServices } from "./services";

/** Services whose document picker returns a file with `content`. */
export function createServicesWithDocument(content: string | Uint8Array) {
  const fileStore = createMemoryFileStore();
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return createTestServices({
    documentPicker: { pickDocument: async () => ({ uri: "file:///cache/1", name: "picked" }) },
    fileStore: {
      ...fileStore,
      importFile: async (_uri, path) => fileStore.writeBytes(path, bytes),
    },
  });
}
