import { selectAircraftModel } from "@/core/aircraft/match-aircraft-model";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import {
  createAircraftResources,
  disposeAircraftResources,
  getModelResources,
  type AircraftResources,
} from "@/render/aircraft/aircraft-resources";
import { createLandMasks, disposeLandMasks, type LandMask } from "@/render/globe/land-mask";
import { loadEarth, type Earth, type EarthQuality } from "@/render/globe/load-earth";
import type { RouteLine } from "@/render/globe/route-line";
import { createImageSlot, type ImageSlot } from "@/render/image-slot";

import { createAircraftIcon } from "./aircraft-icon";
import { createCounterResources, type CounterResources } from "./counter-resources";
import { loadFilmFonts } from "./film-fonts";
import { createFilmPaints, type FilmPaints } from "./film-paints";
import { getFilmText } from "./film-text";
import { createLabelSprite } from "./label-sprites";
import type { PhotoCard } from "./photo-cards";
import type { Sprite } from "./sprite";
import { createClosingCard, createOpeningTitle, type TitlePart } from "./title-sprites";

export interface FilmResources {
  earth: Earth;
  landMasks: LandMask[];
  aircraft: AircraftResources;
  aircraftShadow: Sprite;
  paints: FilmPaints;
  counters: CounterResources;
  openingTitle: TitlePart[];
  closingCard: TitlePart[];
  /** In the order of the timeline's legs. */
  routeLines: RouteLine[];
  /** In the order of the timeline's labels. */
  labelSprites: Sprite[];
  /** By photo id. */
  photoCards: Map<string, PhotoCard>;
  photoImage: ImageSlot;
}

export async function createFilmResources(
  timeline: FilmTimeline,
  photoCards: Map<string, PhotoCard>,
  earthQuality: EarthQuality,
): Promise<FilmResources> {
  const [earth, fonts] = await Promise.all([loadEarth(earthQuality), loadFilmFonts()]);
  const airports = timeline.legs.flatMap(({ flight }) => [
    flight.departureAirport,
    flight.arrivalAirport,
  ]);
  const text = getFilmText(timeline);
  const aircraft = createAircraftResources();
  // Building a model on first use would stall that frame.
  for (const { flight } of timeline.legs) getModelResources(aircraft, selectAircraftModel(flight));
  return {
    earth,
    landMasks: await createLandMasks(airports),
    aircraft,
    aircraftShadow: createAircraftIcon(128, { color: "black", blurSigma: 2.5 }),
    paints: createFilmPaints(),
    counters: createCounterResources(fonts),
    openingTitle: createOpeningTitle(fonts, text),
    closingCard: createClosingCard(fonts, text),
    routeLines: timeline.legs.map(({ path: { trail } }) => ({
      positions: trail.flatMap((vertex) => vertex.position),
      isBridged: trail.map((vertex) => vertex.isBridged),
    })),
    labelSprites: timeline.labels.map((label) => createLabelSprite(fonts, label)),
    photoCards,
    photoImage: createImageSlot(),
  };
}

export function disposeFilmResources(resources: FilmResources): void {
  const { counters } = resources;
  const sprites = [
    resources.aircraftShadow,
    ...resources.labelSprites,
    ...Object.values(counters.sprites),
    ...[...resources.openingTitle, ...resources.closingCard].map((part) => part.sprite),
  ];
  for (const sprite of sprites) sprite.image.dispose();
  for (const object of [...Object.values(resources.paints), ...Object.values(counters.fonts)])
    object.dispose();
  resources.photoImage.dispose();
  disposeLandMasks(resources.landMasks);
  disposeAircraftResources(resources.aircraft);
}
