import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";

/** A film's lowest text, the credit line, ends above this share of its height. */
const TEXT_END_FRACTION = 0.84;

interface PlayerLayout {
  width: number;
  height: number;
  insetTop: number;
  /** From the top of the controls to the bottom of the screen. */
  controlsHeight: number;
}

/**
 * Fills the width, because cropping a 9:16 film to a taller screen would cut its text. On a short
 * screen, the film moves up to the top edge and then shrinks, until its text clears the controls.
 */
export function getVideoLayout(screen: PlayerLayout): { height: number; marginTop: number } {
  const controlsTop = screen.height - screen.controlsHeight;
  const fullWidthHeight = (screen.width * FILM_HEIGHT_PX) / FILM_WIDTH_PX;
  const height = Math.min(screen.height, fullWidthHeight, controlsTop / TEXT_END_FRACTION);
  const spareHeight = screen.height - height;
  const preferredMargin = Math.min(spareHeight, Math.max(screen.insetTop, spareHeight / 3));
  return { height, marginTop: Math.min(preferredMargin, controlsTop - height * TEXT_END_FRACTION) };
}
