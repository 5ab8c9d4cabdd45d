import { useEffect, useState } from "react";

import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";
import { readPhotoBytes } from "@/core/photos/photo";
import { loadFilm, type LoadedFilm } from "@/render/film/load-film";

import { useServices } from "./use-services";

export interface FilmLoad {
  /** The previous film stays until its replacement has loaded. */
  film: LoadedFilm | null;
  hasFailed: boolean;
}

/** Loads the film for a preview, again whenever an input changes. */
export function useLoadedFilm(
  flights: readonly FilmFlight[],
  { lengthSec, units, includesPhotos }: FilmOptions,
): FilmLoad {
  const services = useServices();
  const [load, setLoad] = useState<FilmLoad>({ film: null, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    const options = { lengthSec, units, includesPhotos };
    // The UI thread draws the preview, and would stall while it decoded the full imagery.
    loadFilm(flights, options, (photoId) => readPhotoBytes(services, photoId), "standard").then(
      (film) => (isCurrent ? setLoad({ film, hasFailed: false }) : film.dispose()),
      () => isCurrent && setLoad({ film: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, flights, lengthSec, units, includesPhotos]);

  useEffect(() => () => load.film?.dispose(), [load.film]);
  return load;
}
