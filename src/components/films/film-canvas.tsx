import { Canvas, Picture, Skia, type SkPicture } from "@shopify/react-native-skia";
import { useMemo, type ReactNode } from "react";
import { PixelRatio } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { FILM_FRAME_RATE, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { useTimeStep } from "@/hooks/use-time-step";
import { drawFilmFrame } from "@/render/film/draw-film-frame";
import type { LoadedFilm } from "@/render/film/load-film";

interface FilmCanvasProps {
  film: LoadedFilm;
  timeSec: SharedValue<number>;
  width: number;
  height: number;
}

function recordFrame(
  { timeline, resources }: LoadedFilm,
  timeSec: number,
  width: number,
): SkPicture {
  const scale = width / FILM_WIDTH_PX;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.scale(scale, scale);
  const frameSec = Math.min(timeSec, timeline.lengthSec - 1 / FILM_FRAME_RATE);
  drawFilmFrame(canvas, timeline, resources, frameSec, scale * PixelRatio.get());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Shows the frames that an export encodes, and draws only when the frame changes. */
export function FilmCanvas({ film, timeSec, width, height }: FilmCanvasProps): ReactNode {
  const frameSec = useTimeStep(timeSec, FILM_FRAME_RATE);
  // New children make the canvas draw again.
  const content = useMemo(
    () => <Picture picture={recordFrame(film, frameSec, width)} />,
    [film, frameSec, width],
  );
  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      {content}
    </Canvas>
  );
}
