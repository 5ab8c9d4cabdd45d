import { buf as computeCrc32 } from "crc-32";
import { Zip, type ZipInputFile } from "fflate";

import { AppError } from "@/core/app-error";
import { encodeJson } from "@/db/queries/json-rows";
import type { FileReader, FileWriter } from "@/services/file-store";

import type { AdvanceProgress } from "./archive-progress";
import { COPY_CHUNK_BYTES } from "./zip-reader";

export interface ZipWriter {
  addJson(name: string, value: unknown): void;
  addFile(name: string, reader: FileReader, advance: AdvanceProgress): Promise<void>;
  getEntryCount(): number;
  finish(): void;
}

const STORED_METHOD = 0;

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

/**
 * Streams a zip file to `writer`, one entry after another. Nothing is compressed: photos and films
 * are already, and deflating rows in interpreted JavaScript takes several times as long as the rest.
 */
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

  /** Returns the function that appends to the new entry. */
  function addEntry(filename: string): (chunk: Uint8Array, isFinal: boolean) => void {
    const entry: ZipInputFile = { filename, compression: STORED_METHOD, size: 0, crc: 0 };
    entryCount++;
    zip.add(entry);
    return (chunk, isFinal) => {
      entry.size += chunk.length;
      entry.crc = computeCrc32(chunk, entry.crc);
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
      writePendingChunks();
    };
  }

  return {
    addJson: (name, value) => addEntry(name)(encodeJson(value), true),

    async addFile(name, reader, advance) {
      const appendChunk = addEntry(name);
      for (let offset = 0; offset < reader.size; offset += COPY_CHUNK_BYTES) {
        const chunk = reader.read(offset, Math.min(COPY_CHUNK_BYTES, reader.size - offset));
        appendChunk(chunk, false);
        await advance(chunk.length);
      }
      appendChunk(new Uint8Array(), true);
    },

    getEntryCount: () => entryCount,

    finish() {
      zip.end();
      writePendingChunks();
    },
  };
}
