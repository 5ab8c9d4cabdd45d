import type { FilmServices } from "@/services/film-services";
import type { BaseServices } from "@/services/services";

export function createFakeFilmServices(_base: BaseServices): FilmServices {
  return {};
}
