export interface FileReader {
  readonly size: number;
  /** Up to `length` bytes from `offset`. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** The app's private files. A `path` is relative to the store's root and uses forward slashes. */
export interface FileStore {
  /** A URI that players, image views and native modules can open. */
  getUri(path: string): string;
  exists(path: string): boolean;
  getSize(path: string): number;
  /** The paths of the files directly inside `directory`; none if it does not exist. */
  listFiles(directory: string): string[];
  getFreeBytes(): number;
  readBytes(path: string): Promise<Uint8Array>;
  openReader(path: string): FileReader;
  createDirectory(directory: string): void;
  /** This and the next four create the parent directory and replace an existing file. */
  writeBytes(path: string, bytes: Uint8Array): void;
  openWriter(path: string): FileWriter;
  move(fromPath: string, toPath: string): void;
  copy(fromPath: string, toPath: string): Promise<void>;
  /** Moves a cache file that a picker or another native module made into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Removes a file, or a directory with its content. Does nothing if it does not exist. */
  remove(path: string): void;
}
