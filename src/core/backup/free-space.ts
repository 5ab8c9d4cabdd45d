import { AppError } from "@/core/app-error";
import type { FileStore } from "@/services/file-store";

/** Left for the system and the database's log. */
const RESERVED_BYTES = 20 * 1024 * 1024;

export function assertFreeSpace(fileStore: FileStore, byteCount: number): void {
  const freeBytes = fileStore.getFreeBytes();
  if (freeBytes >= byteCount + RESERVED_BYTES) return;
  throw new AppError("not_enough_space", `byteCount=${byteCount}, freeBytes=${freeBytes}`);
}
