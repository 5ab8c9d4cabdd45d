import { renderFilm } from "@/core/films/render-film";
import { addPhotos } from "@/core/photos/add-photos";
import type { FileStore } from "@/services/file-store";
import type { FilmRenderJob } from "@/services/film-renderer";
import type { FilmServices } from "@/services/film-services";
import type { PickedPhoto } from "@/services/photo-picker";
import type { BaseServices, Services } from "@/services/services";

import { defineAction, defineCondition, subscribeToConditions } from "./controls";
import { createPlaceholderMedia, type FilmMedia } from "./film-media";

const PICKED_PHOTO_COUNT = 4;
const STALLED_FRACTION = 0.42;
const STALL_DELAY_MS = 4000;

/** "draft" encodes one small frame per second, for machines on which WebGL runs in software. */
export const encoderCondition = defineCondition("encoder", "Film encoder", [
  "real",
  "draft",
  "stalled",
  "failing",
]);
export const appLifecycleCondition = defineCondition("appLifecycle", "App while rendering", [
  "active",
  "inactive",
  "background",
]);
export const photoLibraryCondition = defineCondition("photoLibrary", "Save to Photos", [
  "granted",
  "denied",
]);
/** "corrupt" makes one of the picked photos undecodable. "damaged" stores one that is cut short. */
export const photoPickerCondition = defineCondition("photoPicker", "Picked photos", [
  "photos",
  "corrupt",
  "damaged",
  "cancelled",
]);

/** Writes a partial file, then waits for the abort. */
function stallRender(fileStore: FileStore, job: FilmRenderJob): Promise<never> {
  fileStore.writeBytes(job.path, Uint8Array.of(0));
  job.onProgress(0.01);
  const timeout = setTimeout(() => job.onProgress(STALLED_FRACTION), STALL_DELAY_MS);
  return new Promise((_resolve, reject) => {
    job.signal.addEventListener("abort", () => {
      clearTimeout(timeout);
      reject(new Error(`Rendering path=${job.path} was aborted`));
    });
  });
}

function createPickedPhoto(fileStore: FileStore, media: FilmMedia, index: number): PickedPhoto {
  const condition = index === 1 ? photoPickerCondition.get() : "photos";
  return {
    exif: {},
    async saveCopy(path) {
      if (condition === "corrupt") throw new Error(`The photo at index=${index} does not decode`);
      const bytes = await media.drawPhoto(index);
      fileStore.writeBytes(path, condition === "damaged" ? bytes.slice(0, 2) : bytes);
    },
    release() {},
  };
}

export function createFakeFilmServices(
  { fileStore }: BaseServices,
  media: FilmMedia = createPlaceholderMedia(fileStore),
): FilmServices {
  return {
    appLifecycle: { getState: appLifecycleCondition.get, subscribe: subscribeToConditions },
    keepAwake: { activate() {}, deactivate() {} },
    writeVideoThumbnail: media.writeVideoThumbnail,
    filmRenderer: {
      async render(job) {
        if (encoderCondition.get() === "failing") throw new Error("Simulated encoder failure");
        if (encoderCondition.get() === "stalled") return stallRender(fileStore, job);
        return media.filmRenderer.render(job);
      },
    },
    mediaLibrary: {
      requestPermission: async () => photoLibraryCondition.get() === "granted",
      saveVideo: async () => {},
    },
    photoPicker: {
      async pickPhotos() {
        const length = photoPickerCondition.get() === "cancelled" ? 0 : PICKED_PHOTO_COUNT;
        return Array.from({ length }, (_, index) => createPickedPhoto(fileStore, media, index));
      },
    },
  };
}

/** Renders a 15 s draft and returns the film's id. */
async function addFilm(services: Services, flightIds: string[]): Promise<string | null> {
  const previousEncoder = encoderCondition.get();
  encoderCondition.set("draft");
  return renderFilm(services, {
    flightIds,
    options: { lengthSec: 15, units: "km", includesPhotos: true },
    controller: new AbortController(),
    onProgress() {},
  }).finally(() => encoderCondition.set(previousEncoder));
}

defineAction({ key: "addFilm", run: addFilm });
defineAction({ key: "addPhotos", run: addPhotos });
