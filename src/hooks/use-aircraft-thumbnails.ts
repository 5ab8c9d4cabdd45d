import { atom, useAtom } from "jotai";
import { useEffect } from "react";
import { PixelRatio } from "react-native";

import { AIRCRAFT_MODEL_IDS, type AircraftModelId } from "@/core/aircraft/aircraft-model";
import { drawAircraftThumbnail } from "@/render/aircraft/draw-aircraft-thumbnail";
import { createSprite } from "@/render/film/sprite";

type ThumbnailUris = Partial<Record<AircraftModelId, string>>;

export const AIRCRAFT_THUMBNAIL_SIZE = { width: 88, height: 52 };

/** Leaves the JavaScript thread to the preview and to touches between two thumbnails. */
const RENDER_INTERVAL_MS = 40;

const thumbnailUrisAtom = atom<ThumbnailUris>({});

function renderThumbnailUri(modelId: AircraftModelId): string {
  const width = PixelRatio.getPixelSizeForLayoutSize(AIRCRAFT_THUMBNAIL_SIZE.width);
  const height = PixelRatio.getPixelSizeForLayoutSize(AIRCRAFT_THUMBNAIL_SIZE.height);
  const { image } = createSprite({ width, height, margin: 0 }, (canvas) =>
    drawAircraftThumbnail(canvas, modelId, width, height),
  );
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

function findNearestMissingModel(
  uris: ThumbnailUris,
  centerId: AircraftModelId,
): AircraftModelId | undefined {
  const getDistance = (modelId: AircraftModelId): number =>
    Math.abs(AIRCRAFT_MODEL_IDS.indexOf(modelId) - AIRCRAFT_MODEL_IDS.indexOf(centerId));
  return AIRCRAFT_MODEL_IDS.filter((modelId) => !uris[modelId])
    .sort((a, b) => getDistance(a) - getDistance(b))
    .at(0);
}

/** Image URIs by model. Each is rendered once per launch, outwards from `selectedId`. */
export function useAircraftThumbnails(selectedId: AircraftModelId): ThumbnailUris {
  const [uris, setUris] = useAtom(thumbnailUrisAtom);
  useEffect(() => {
    const modelId = findNearestMissingModel(uris, selectedId);
    if (!modelId) return undefined;
    const timeout = setTimeout(
      () => setUris({ ...uris, [modelId]: renderThumbnailUri(modelId) }),
      RENDER_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [selectedId, setUris, uris]);
  return uris;
}
