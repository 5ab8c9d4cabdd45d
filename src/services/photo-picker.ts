export interface PickedPhoto {
  /** Tags by their EXIF names. Which are present, and their types, differ by platform and camera. */
  exif: Record<string, unknown>;
  /** Writes an upright JPEG of at most `maxEdgePx` to the file store. Rejects if it cannot decode. */
  saveCopy(path: string, maxEdgePx: number): Promise<void>;
  /** Deletes the picker's full-size cache file. */
  release(): void;
}

export interface PhotoPicker {
  /** Opens the system picker, which needs no permission. Resolves to none if it is cancelled. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}
