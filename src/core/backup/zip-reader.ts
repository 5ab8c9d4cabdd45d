// fflate's streaming Unzip ends an entry at the first bytes that look like a zip signature, which
// a film can contain, and it checks neither sizes nor checksums. This reads the central directory.
import { buf as computeCrc32 } from "crc-32";
import { Inflate, strFromU8 } from "fflate";

import type { FileReader } from "@/services/file-store";

import { createInvalidArchiveError } from "./archive-format";

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc: number;
  compressedSize: number;
  /** As stated. `readZipEntry` enforces it. */
  size: number;
  headerOffset: number;
}

// Signatures, lengths and field offsets are those of PKWARE's APPNOTE, sections 4.3.7 to 4.3.16.
const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DEFLATE_METHOD = 8;

const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
export const COPY_CHUNK_BYTES = 2 * 1024 * 1024;
/** Deflate expands at most about 1,000 times, which bounds the output of one chunk. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

function readRange(reader: FileReader, offset: number, length: number): Uint8Array {
  if (offset >= 0 && offset + length <= reader.size) return reader.read(offset, length);
  throw createInvalidArchiveError(`offset=${offset}, length=${length} is outside the file`);
}

function viewRecord(bytes: Uint8Array, { signature, length }: typeof END_RECORD): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length >= length && view.getUint32(0, true) === signature) return view;
  throw createInvalidArchiveError(`No zip record has signature=${signature.toString(16)}`);
}

/** Supports stored and deflated entries, with no Zip64, no encryption and no archive comment. */
export function listZipEntries(reader: FileReader): ZipEntry[] {
  const endBytes = readRange(reader, reader.size - END_RECORD.length, END_RECORD.length);
  const end = viewRecord(endBytes, END_RECORD);
  const directorySize = Math.min(end.getUint32(12, true), MAX_DIRECTORY_BYTES);
  let remainingBytes = readRange(reader, end.getUint32(16, true), directorySize);

  const entries: ZipEntry[] = [];
  while (remainingBytes.length > 0) {
    const header = viewRecord(remainingBytes, DIRECTORY_HEADER);
    const nameEnd = DIRECTORY_HEADER.length + header.getUint16(28, true);
    entries.push({
      name: strFromU8(remainingBytes.subarray(DIRECTORY_HEADER.length, nameEnd), true),
      isDeflated: header.getUint16(10, true) === DEFLATE_METHOD,
      crc: header.getInt32(16, true),
      compressedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraAndCommentLength = header.getUint16(30, true) + header.getUint16(32, true);
    remainingBytes = remainingBytes.subarray(nameEnd + extraAndCommentLength);
  }
  if (entries.length === end.getUint16(10, true)) return entries;
  throw createInvalidArchiveError(`entryCount=${entries.length} differs from the stated count`);
}

function* readStoredChunks(reader: FileReader, entry: ZipEntry): Generator<Uint8Array> {
  const header = viewRecord(
    readRange(reader, entry.headerOffset, LOCAL_HEADER.length),
    LOCAL_HEADER,
  );
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const start = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraLength;
  const chunkSize = entry.isDeflated ? INFLATE_CHUNK_BYTES : COPY_CHUNK_BYTES;
  for (let offset = 0; offset < entry.compressedSize; offset += chunkSize) {
    yield readRange(reader, start + offset, Math.min(chunkSize, entry.compressedSize - offset));
  }
}

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => output.push(chunk));
  for (const chunk of chunks) {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw createInvalidArchiveError("An entry is not valid deflate data", error);
    }
    yield* output.splice(0);
  }
}

/** Yields the entry's content. Throws as soon as it passes its stated size, or on a wrong CRC. */
export function* readZipEntry(reader: FileReader, entry: ZipEntry): Generator<Uint8Array> {
  let crc = 0;
  let size = 0;
  const storedChunks = readStoredChunks(reader, entry);
  for (const chunk of entry.isDeflated ? inflateChunks(storedChunks) : storedChunks) {
    size += chunk.length;
    if (size > entry.size) {
      throw createInvalidArchiveError(`entry=${entry.name} expands past size=${entry.size}`);
    }
    crc = computeCrc32(chunk, crc);
    yield chunk;
  }
  if (size !== entry.size || crc !== entry.crc) {
    throw createInvalidArchiveError(`entry=${entry.name} has a wrong size or checksum`);
  }
}
