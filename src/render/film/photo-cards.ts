import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRRect,
} from "@shopify/react-native-skia";

import { clamp, easeOut, getSpanOpacity, smoothstep } from "@/core/films/timeline/easing";
import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import type { Box } from "@/core/films/timeline/film-layout";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { PHOTO_CARD_SIZE } from "@/core/films/timeline/photo-slots";
import { projectPosition } from "@/core/geo/camera";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { storePixels, type StoredPixels } from "@/render/image-slot";

import { drawLeader, type VisibleLabel } from "./draw-labels";
import { FILM_COLORS } from "./film-colors";
import type { FilmPaints } from "./film-paints";
import type { FilmResources } from "./film-resources";
import { withPaint } from "./paints";
import { createSprite, drawSprite, type Sprite } from "./sprite";

export interface VisiblePhoto extends Pick<
  VisibleLabel,
  "sprite" | "point" | "center" | "opacity"
> {
  scale: number;
  rotationDeg: number;
  leaderOpacity: number;
}

export interface PhotoCard extends Omit<Sprite, "image"> {
  pixels: StoredPixels;
}

const BORDER_PX = 12;
const CORNER_RADIUS_PX = 26;
/** Panoramas are cropped to these proportions. */
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 3 / 2;
const SLIDE_PX = 220;
/** Leaves room in the reserved box for the rotated corners. */
const ROTATION_ALLOWANCE = 0.95;

function drawCard(photo: SkImage): Sprite {
  const aspectRatio = clamp(photo.width() / photo.height(), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const width = Math.round(Math.min(PHOTO_CARD_SIZE.width, PHOTO_CARD_SIZE.height * aspectRatio));
  const height = Math.round(width / aspectRatio);
  const frame = {
    x: BORDER_PX,
    y: BORDER_PX,
    width: width - 2 * BORDER_PX,
    height: height - 2 * BORDER_PX,
  };
  const scale = Math.min(photo.width() / frame.width, photo.height() / frame.height);
  const crop = {
    x: (photo.width() - frame.width * scale) / 2,
    y: (photo.height() - frame.height * scale) / 2,
    width: frame.width * scale,
    height: frame.height * scale,
  };
  return createSprite({ width, height, margin: 52 }, (canvas) => {
    const createShape = (y: number): SkRRect =>
      Skia.RRectXY({ x: 0, y, width, height }, CORNER_RADIUS_PX, CORNER_RADIUS_PX);
    withPaint({ color: "rgba(0, 0, 0, 0.55)", blurSigma: 15 }, (paint) =>
      canvas.drawRRect(createShape(10), paint),
    );
    withPaint({ color: FILM_COLORS.text }, (paint) => canvas.drawRRect(createShape(0), paint));
    const innerRadius = CORNER_RADIUS_PX - BORDER_PX;
    canvas.clipRRect(Skia.RRectXY(frame, innerRadius, innerRadius), ClipOp.Intersect, true);
    canvas.drawImageRectOptions(photo, crop, frame, FilterMode.Linear, MipmapMode.Linear);
  });
}

/** The photo, downscaled into a framed card, or null if `bytes` do not decode. */
export function createPhotoCard(bytes: Uint8Array): PhotoCard | null {
  const data = Skia.Data.fromBytes(bytes);
  const encoded = Skia.Image.MakeImageFromEncoded(data);
  // Skia reads only the header at first. Decoding now reveals a file that is damaged after it.
  const photo = encoded?.makeNonTextureImage();
  const card = photo ? drawCard(photo) : null;
  for (const object of [photo, encoded, data]) object?.dispose();
  if (!card) return null;
  const { image, ...size } = card;
  return { ...size, pixels: storePixels(image) };
}

export function findVisiblePhoto(
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
): VisiblePhoto | null {
  const { timeSec } = scene;
  const index = timeline.photos.findIndex(
    (slot) => timeSec > slot.startSec && timeSec < slot.endSec,
  );
  const slot = timeline.photos.at(index);
  const card = slot && resources.photoCards.get(slot.photoId);
  if (index < 0 || !slot || !card) return null;
  const sprite = { ...card, image: resources.photoImage.getImage(card.pixels) };

  const { left, top, right, bottom } = slot.box;
  const side = left + right > FILM_WIDTH_PX ? 1 : -1;
  const arrival = easeOut(0, 0.55, timeSec - slot.startSec);
  const departure = smoothstep(slot.endSec - 0.3, slot.endSec, timeSec);
  const drift = (timeSec - slot.startSec) / (slot.endSec - slot.startSec);
  const scale =
    ((right - left) / PHOTO_CARD_SIZE.width) *
    ROTATION_ALLOWANCE *
    (0.97 + 0.03 * drift - 0.12 * departure);
  const spareWidth =
    (right - left) * ROTATION_ALLOWANCE * (1 - sprite.width / PHOTO_CARD_SIZE.width);
  const point = projectPosition(scene.projection, slot.position);
  const insetPx = Math.min(point.x, FILM_WIDTH_PX - point.x, FILM_HEIGHT_PX - point.y);
  return {
    sprite,
    point,
    scale,
    center: {
      x: (left + right + side * spareWidth) / 2 + side * SLIDE_PX * (1 - arrival),
      y: (top + bottom) / 2,
    },
    rotationDeg: (index % 2 === 0 ? 1 : -1) * (2.6 - drift) + side * 7 * (1 - arrival),
    opacity: getSpanOpacity(slot, timeSec, 0.22),
    leaderOpacity: point.isVisible ? smoothstep(-200, 0, insetPx) * arrival * (1 - departure) : 0,
  };
}

/** Ties the card to its point of the route. The card covers the line's other end. */
export function drawPhotoLeader(canvas: SkCanvas, paints: FilmPaints, photo: VisiblePhoto): void {
  const inset = photo.scale * 0.9;
  const sprite = {
    ...photo.sprite,
    width: photo.sprite.width * inset,
    height: photo.sprite.height * inset,
  };
  drawLeader(canvas, paints, { ...photo, sprite, opacity: photo.leaderOpacity });
}

/** A box that the card hides completely, or null while the card is translucent. */
export function getOpaqueBox(photo: VisiblePhoto): Box | null {
  const { sprite, center, scale, rotationDeg, opacity } = photo;
  if (opacity < 1) return null;
  const tilt = Math.abs(Math.sin(rotationDeg * RADIANS_PER_DEGREE));
  const halfWidth = ((sprite.width - tilt * sprite.height - CORNER_RADIUS_PX) * scale) / 2;
  const halfHeight = ((sprite.height - tilt * sprite.width - CORNER_RADIUS_PX) * scale) / 2;
  return {
    left: center.x - halfWidth,
    top: center.y - halfHeight,
    right: center.x + halfWidth,
    bottom: center.y + halfHeight,
  };
}

export function drawPhotoCard(canvas: SkCanvas, paints: FilmPaints, photo: VisiblePhoto): void {
  canvas.save();
  canvas.translate(photo.center.x, photo.center.y);
  canvas.rotate(photo.rotationDeg, 0, 0);
  canvas.scale(photo.scale, photo.scale);
  drawSprite(canvas, paints.sprite, photo.sprite, 0, 0, photo.opacity);
  canvas.restore();
}
