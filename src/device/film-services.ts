import type { FilmServices } from "@/services/film-services";
import type { BaseServices } from "@/services/services";

export function createFilmServices(_base: BaseServices): FilmServices {
  return {};
}
