import type { FilmRenderer } from "./film-renderer";
import type { PhotoPicker } from "./photo-picker";

/** iOS passes through `inactive` on its way to the background, and under a system overlay. */
export type AppLifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface VideoThumbnailRequest {
  videoPath: string;
  timeSec: number;
  thumbnailPath: string;
}

export interface MediaLibrary {
  /** Asks for add-only access if the user has not answered yet. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  saveVideo(uri: string): Promise<void>;
}

export interface FilmServices {
  appLifecycle: AppLifecycle;
  filmRenderer: FilmRenderer;
  keepAwake: KeepAwake;
  mediaLibrary: MediaLibrary;
  photoPicker: PhotoPicker;
  /** Decodes one frame into a JPEG in the file store. Rejects if the video does not decode. */
  writeVideoThumbnail: (request: VideoThumbnailRequest) => Promise<void>;
}
