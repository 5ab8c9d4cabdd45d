import { t } from "@lingui/core/macro";
import { Skia, type SkFont } from "@shopify/react-native-skia";

import { createAircraftIcon } from "./aircraft-icon";
import { FILM_COLORS } from "./film-colors";
import type { FilmFonts } from "./film-fonts";
import type { FigureRunKind } from "./film-text";
import type { Sprite } from "./sprite";
import { createTextSprite, toCaptionSpan } from "./text-line";

export interface CounterResources {
  fonts: Record<"code" | FigureRunKind, SkFont>;
  sprites: Record<"icon" | "distanceCaption" | "durationCaption", Sprite>;
}

export function createCounterResources(fonts: FilmFonts): CounterResources {
  const { mono, sans } = fonts.typefaces;
  const createCaption = (text: string): Sprite =>
    createTextSprite(fonts, [toCaptionSpan(text, 25)], 400);
  return {
    fonts: {
      code: Skia.Font(mono, 50),
      digits: Skia.Font(mono, 84),
      separator: Skia.Font(sans, 84),
      unit: Skia.Font(sans, 44),
    },
    sprites: {
      icon: createAircraftIcon(52, { color: FILM_COLORS.text }),
      distanceCaption: createCaption(t`Distance`),
      durationCaption: createCaption(t`Flight time`),
    },
  };
}
