import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStore } from "@/services/file-store";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function createEmptyFile(path: string): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  exists: (path) => getFile(path).exists,
  getSize: (path) => getFile(path).size,
  getFreeBytes: () => Paths.availableDiskSpace,
  readBytes: (path) => getFile(path).bytes(),
  createDirectory: (path) => getDirectory(path).create({ intermediates: true, idempotent: true }),
  writeBytes: (path, bytes) => createEmptyFile(path).write(bytes),
  move: (fromPath, toPath) =>
    getFile(fromPath).moveSync(prepareDestination(toPath), { overwrite: true }),
  copy: (fromPath, toPath) =>
    getFile(fromPath).copy(prepareDestination(toPath), { overwrite: true }),
  importFile: (sourceUri, path) =>
    new File(sourceUri).move(prepareDestination(path), { overwrite: true }),

  listFiles(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    const files = directory.list().filter((entry) => entry instanceof File);
    return files.map((file) => `${path}/${file.name}`);
  },

  openReader(path) {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  openWriter(path) {
    const handle = createEmptyFile(path).open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  remove(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
};
