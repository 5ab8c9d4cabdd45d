import { BufferSource, CanvasSink, Input, MP4 } from "mediabunny";

import { getAirportCode } from "@/core/airports/airport";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { exportFilm, FILM_BIT_RATE, type FilmExport } from "@/render/film/export-film";
import { createFilmRenderer } from "@/render/film/film-renderer";
import { getFilmText } from "@/render/film/film-text";
import { createFrameSurface } from "@/render/film/frame-surface";
import type { FileStore } from "@/services/file-store";

import { defineAction } from "../fakes/controls";
import type { FilmMedia } from "../fakes/film-media";
import { encoderCondition } from "../fakes/film-services";
import { createWebCodecsVideoEncoder } from "../fakes/video-encoder";
import { drawTravelScene } from "./travel-scenes";

export interface RenderedFilmSummary {
  /** Such as "FRA-JFK", in the order in which the film shows them. */
  routes: string[];
  photoCount: number;
  /** Every text of the opening title and the closing card. */
  text: string;
}

const DRAFT_SCALE = 0.5;
const THUMBNAIL_WIDTH_PX = 360;

let renderedTimeline: FilmTimeline | null = null;

function summarizeRenderedFilm(): RenderedFilmSummary {
  if (!renderedTimeline) throw new Error("No film has been rendered since the page was loaded");
  const legs = [...renderedTimeline.legs].sort((a, b) => a.startSec - b.startSec);
  return {
    routes: legs.map(({ flight }) =>
      [flight.departureAirport, flight.arrivalAirport].map(getAirportCode).join("-"),
    ),
    photoCount: renderedTimeline.photos.length,
    text: JSON.stringify(getFilmText(renderedTimeline)),
  };
}

/** A playable MP4 of the film's full length, with one small frame per second. */
async function exportDraft({ film, encoder, path, onProgress }: FilmExport): Promise<void> {
  const { lengthSec, posterTimeSec } = film.timeline;
  const surface = createFrameSurface(film, DRAFT_SCALE);
  const { width, height } = surface;
  const session = await encoder.open({
    path,
    width,
    height,
    frameRate: 1,
    bitRate: FILM_BIT_RATE / 10,
  });
  for (let second = 0; second < lengthSec; second++) {
    await session.appendFrame(surface.renderFrame(second + (posterTimeSec % 1)));
    onProgress?.((second + 1) / lengthSec);
  }
  surface.dispose();
  await session.finish();
}

async function encodeJpeg(image: HTMLCanvasElement | OffscreenCanvas): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext("2d", { willReadFrequently: true })?.drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Real MP4 and JPEG files, made with WebCodecs and the canvas API. */
export function createBrowserFilmMedia(fileStore: FileStore): FilmMedia {
  const encoder = createWebCodecsVideoEncoder(fileStore);
  return {
    drawPhoto: (index) => encodeJpeg(drawTravelScene(index)),
    filmRenderer: createFilmRenderer(async (filmExport) => {
      const exportVideo = encoderCondition.get() === "draft" ? exportDraft : exportFilm;
      await exportVideo({ ...filmExport, encoder });
      renderedTimeline = filmExport.film.timeline;
    }),
    async writeVideoThumbnail({ videoPath, timeSec, thumbnailPath }) {
      const source = new BufferSource(await fileStore.readBytes(videoPath));
      const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
      const sink = track && new CanvasSink(track, { width: THUMBNAIL_WIDTH_PX });
      const frame = await sink?.getCanvas(timeSec);
      if (!frame) throw new Error(`videoPath=${videoPath} has no frame at timeSec=${timeSec}`);
      fileStore.writeBytes(thumbnailPath, await encodeJpeg(frame.canvas));
    },
  };
}

defineAction({ key: "summarizeRenderedFilm", run: summarizeRenderedFilm });

// expo-video's web player does not handle the rejection of play() that an early pause() causes.
addEventListener("unhandledrejection", (event) => {
  if (String(event.reason).startsWith("AbortError: The play() request")) event.preventDefault();
});
