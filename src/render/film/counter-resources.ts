import { t } from "@lingui/core/macro";
import { Skia, type SkFont } from "@shopify/react-native-skia";

import { getFilmTotals } from "@/core/films/timeline/film-counters";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";

import { createAircraftIcon } from "./aircraft-icon";
import { FILM_COLORS } from "./film-colors";
import type { FilmFonts } from "./film-fonts";
import type { Sprite } from "./sprite";
import { createTextSprite, toCaptionSpan } from "./text-line";

export interface CounterResources {
  fonts: Record<"code" | "number" | "unit", SkFont>;
  sprites: Record<"icon" | "distanceCaption" | "durationCaption", Sprite>;
  totalDurationMin: number;
}

export function createCounterResources(fonts: FilmFonts, timeline: FilmTimeline): CounterResources {
  const { mono, sans } = fonts.typefaces;
  const createCaption = (text: string): Sprite =>
    createTextSprite(fonts, [toCaptionSpan(text, 25)], 400);
  return {
    fonts: { code: Skia.Font(mono, 50), number: Skia.Font(mono, 84), unit: Skia.Font(sans, 44) },
    sprites: {
      icon: createAircraftIcon(52, { color: FILM_COLORS.text }),
      distanceCaption: createCaption(t`Distance`),
      durationCaption: createCaption(t`Flight time`),
    },
    totalDurationMin: getFilmTotals(timeline.legs).durationMin ?? 0,
  };
}
