export interface VideoEncoderSettings {
  /** The MP4 file to create or replace, relative to the file store's root. */
  path: string;
  width: number;
  height: number;
  frameRate: number;
  /** Bits per second. */
  bitRate: number;
}

/** One H.264 MP4 file that is being written. Call `finish` or `cancel` to release it. */
export interface VideoEncoderSession {
  /**
   * Appends `width * height * 4` bytes of RGBA, top row first. The timestamp follows from the frame
   * index. `rgba` is copied before the call returns. The promise resolves when the encoder accepts
   * another frame.
   */
  appendFrame(rgba: Uint8Array): Promise<void>;
  /** Resolves when the file is complete. */
  finish(): Promise<void>;
  /** Stops encoding and deletes the partial file. Also valid after another method has rejected. */
  cancel(): Promise<void>;
}

export interface VideoEncoder {
  open(settings: VideoEncoderSettings): Promise<VideoEncoderSession>;
}
