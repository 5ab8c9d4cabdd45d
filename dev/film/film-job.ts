import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { CommandOptions } from "./command-options";
import type { FilmJob } from "./film-page";
import { applyPathResponse, createRouteFlights } from "./route-flights";

function readPhotoFiles(directory: string): Record<string, string> {
  const names = readdirSync(directory).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  return Object.fromEntries(
    names.sort().map((name) => [name, readFileSync(path.join(directory, name), "base64")]),
  );
}

/** The track belongs to the first flight. The photos are shared out among the flights in name order. */
export function createFilmJob(options: CommandOptions): FilmJob {
  const flights = createRouteFlights({
    ...options,
    flightNumber: options.number,
    aircraftType: options.aircraft,
  });
  if (options.track)
    flights[0] = applyPathResponse(flights[0], JSON.parse(readFileSync(options.track, "utf8")));

  const photoFiles = options.photos ? readPhotoFiles(options.photos) : {};
  const photos = Object.keys(photoFiles).map((id) => ({ id, takenAt: null, location: null }));
  const photosPerFlight = photos.length / flights.length;
  return {
    flights: flights.map((flight, index) => ({
      ...flight,
      photos: photos.slice(
        Math.round(index * photosPerFlight),
        Math.round((index + 1) * photosPerFlight),
      ),
    })),
    options: { lengthSec: options.length, units: options.units, includesPhotos: true },
    photoFiles,
    scale: options.scale,
  };
}
