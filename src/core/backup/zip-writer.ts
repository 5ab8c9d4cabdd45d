import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { AppError } from "@/core/app-error";
import { encodeJson } from "@/db/queries/json-rows";
import type { FileReader, FileWriter } from "@/services/file-store";

import type { AdvanceProgress } from "./archive-progress";
import { COPY_CHUNK_BYTES } from "./zip-reader";

export interface ZipWriter {
  addJson(name: string, value: unknown): void;
  /** Copies without compression, because photos and films are compressed already. */
  addFile(name: string, reader: FileReader, advance: AdvanceProgress): Promise<void>;
  getEntryCount(): number;
  finish(): void;
}

// fflate writes no Zip64 records, and past these limits its output would be silently corrupt.
const MAX_ZIP_BYTES = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;

export function assertZipLimits(byteCount: number, entryCount: number): void {
  if (byteCount <= MAX_ZIP_BYTES && entryCount <= MAX_ENTRY_COUNT) return;
  throw new AppError(
    "archive_too_large",
    `byteCount=${byteCount} or entryCount=${entryCount} exceeds the zip format's limits`,
  );
}

/** Streams a zip file to `writer`, one entry after another. */
export function createZipWriter(writer: FileWriter): ZipWriter {
  // Written outside fflate's callback, which would catch a write error and carry on.
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let byteCount = 0;
  let entryCount = 0;

  function writePendingChunks(): void {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertZipLimits(byteCount, entryCount);
      if (chunk.length > 0) writer.write(chunk);
    }
  }

  function addEntry<Entry extends ZipDeflate | ZipPassThrough>(entry: Entry): Entry {
    entryCount++;
    zip.add(entry);
    return entry;
  }

  return {
    addJson(name, value) {
      addEntry(new ZipDeflate(name, { level: 1 })).push(encodeJson(value), true);
      writePendingChunks();
    },

    async addFile(name, reader, advance) {
      const entry = addEntry(new ZipPassThrough(name));
      for (let offset = 0; offset < reader.size; offset += COPY_CHUNK_BYTES) {
        const chunk = reader.read(offset, Math.min(COPY_CHUNK_BYTES, reader.size - offset));
        entry.push(chunk);
        writePendingChunks();
        await advance(chunk.length);
      }
      entry.push(new Uint8Array(), true);
      writePendingChunks();
    },

    getEntryCount: () => entryCount,

    finish() {
      zip.end();
      writePendingChunks();
    },
  };
}
