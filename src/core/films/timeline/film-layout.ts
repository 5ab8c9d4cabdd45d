import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "./film-input";

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Social apps cover the top 220 px and the bottom 320 px with their own controls. */
export const SAFE_AREA: Box = {
  left: 48,
  top: 220,
  right: FILM_WIDTH_PX - 48,
  bottom: FILM_HEIGHT_PX - 320,
};

/** The lowest rows of the text at the top of the frame, in each part of the film. */
export const OPENING_TITLE_BOTTOM = 610;
export const COUNTERS_BOTTOM = 480;
export const CLOSING_TITLE_BOTTOM = 500;
export const CLOSING_FIGURES_TOP = 1390;

export function translateBox(box: Box, x: number, y: number): Box {
  return { left: box.left + x, top: box.top + y, right: box.right + x, bottom: box.bottom + y };
}

export function scaleBox({ left, top, right, bottom }: Box, scale: number): Box {
  return { left: left * scale, top: top * scale, right: right * scale, bottom: bottom * scale };
}

export function doBoxesOverlap(a: Box, b: Box, marginPx: number = 0): boolean {
  return (
    a.left < b.right + marginPx &&
    b.left < a.right + marginPx &&
    a.top < b.bottom + marginPx &&
    b.top < a.bottom + marginPx
  );
}

export function toPointBox({ x, y }: { x: number; y: number }): Box {
  return { left: x, top: y, right: x, bottom: y };
}
