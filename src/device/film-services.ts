import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { AppState } from "react-native";

import { SECOND_MS } from "@/core/time/durations";
import { exportFilm } from "@/render/film/export-film";
import { createFilmRenderer } from "@/render/film/film-renderer";
import type { FileStore } from "@/services/file-store";
import type {
  AppLifecycle,
  FilmServices,
  KeepAwake,
  MediaLibrary,
  VideoThumbnailRequest,
} from "@/services/film-services";
import type { BaseServices } from "@/services/services";

import { createScaledJpeg, deleteCacheFile } from "./image-files";
import { createPhotoPicker } from "./photo-picker";
import { createVideoEncoder } from "./video-encoder";

const KEEP_AWAKE_TAG = "film-render";
const THUMBNAIL_HEIGHT_PX = 640;

const appLifecycle: AppLifecycle = {
  getState() {
    const state = AppState.currentState;
    return state === "background" || state === "inactive" ? state : "active";
  },
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
  },
};

// Android rejects both calls once its activity is gone, and then there is no screen to keep on.
const keepAwake: KeepAwake = {
  activate: () => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {}),
  deactivate: () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {}),
};

const mediaLibrary: MediaLibrary = {
  async requestPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  },
  async saveVideo(uri) {
    await Asset.create(uri);
  },
};

async function writeVideoThumbnail(
  fileStore: FileStore,
  { videoPath, timeSec, thumbnailPath }: VideoThumbnailRequest,
): Promise<void> {
  const time = Math.round(timeSec * SECOND_MS);
  const frame = await getThumbnailAsync(fileStore.getUri(videoPath), { time });
  try {
    const thumbnailUri = await createScaledJpeg(frame.uri, THUMBNAIL_HEIGHT_PX);
    await fileStore.importFile(thumbnailUri, thumbnailPath);
  } finally {
    deleteCacheFile(frame.uri);
  }
}

export function createFilmServices({ fileStore }: BaseServices): FilmServices {
  const encoder = createVideoEncoder(fileStore);
  return {
    appLifecycle,
    keepAwake,
    mediaLibrary,
    filmRenderer: createFilmRenderer((filmExport) => exportFilm({ ...filmExport, encoder })),
    photoPicker: createPhotoPicker(fileStore),
    writeVideoThumbnail: (request) => writeVideoThumbnail(fileStore, request),
  };
}
