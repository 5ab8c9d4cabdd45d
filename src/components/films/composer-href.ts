/** The Film composer for `flightIds`, in that order. */
export function getComposerHref(film: {
  flightIds: readonly string[];
  lengthSec?: number;
}): string {
  const length = film.lengthSec ? `&lengthSec=${film.lengthSec}` : "";
  return `/films/new?flightIds=${film.flightIds.join(",")}${length}`;
}
