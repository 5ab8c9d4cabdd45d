import type { FileStore } from "@/services/file-store";

import { defineCondition } from "./controls";

const FREE_BYTES = { plenty: 64e9, low: 5e6, full: 0 };
const MIME_TYPES: Record<string, string> = {
  mp4: "video/mp4",
  jpg: "image/jpeg",
  png: "image/png",
};

export const freeSpaceCondition = defineCondition("freeSpace", "Free space", [
  "plenty",
  "low",
  "full",
]);

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Keeps files in `files`, by path. A URI is an object URL in a browser, and ends with the path. */
export function createMemoryFileStore(files: Map<string, Uint8Array> = new Map()): FileStore {
  const objectUrls = new WeakMap<Uint8Array, string>();

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file has path=${path}`);
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    if (freeSpaceCondition.get() === "full") throw new Error(`No space left to write path=${path}`);
    files.set(path, bytes);
  }

  function getUri(path: string): string {
    const bytes = files.get(path);
    if (!bytes || typeof document === "undefined") return `file:///documents/${path}`;
    if (!objectUrls.has(bytes)) {
      const type = MIME_TYPES[path.slice(path.lastIndexOf(".") + 1)];
      objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes as BlobPart], { type })));
    }
    return `${objectUrls.get(bytes)}#/${path}`;
  }

  return {
    getUri,
    writeBytes,
    exists: (path) => files.has(path),
    getSize: (path) => getBytes(path).length,
    getFreeBytes: () => FREE_BYTES[freeSpaceCondition.get()],
    readBytes: async (path) => getBytes(path),
    copy: async (fromPath, toPath) => writeBytes(toPath, getBytes(fromPath)),
    createDirectory: () => {},
    listFiles: (directory) =>
      [...files.keys()].filter((path) => path.slice(0, path.lastIndexOf("/")) === directory),

    openReader(path) {
      const bytes = getBytes(path);
      return {
        size: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close: () => {},
      };
    },

    openWriter(path) {
      const chunks: Uint8Array[] = [];
      writeBytes(path, new Uint8Array());
      return {
        write: (bytes) => void chunks.push(bytes.slice()),
        close: () => writeBytes(path, concatenateBytes(chunks)),
      };
    },

    move(fromPath, toPath) {
      files.set(toPath, getBytes(fromPath));
      files.delete(fromPath);
    },

    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },

    remove(removedPath) {
      for (const path of files.keys()) {
        if (path === removedPath || path.startsWith(`${removedPath}/`)) files.delete(path);
      }
    },
  };
}
