import type { HalvingLoss } from "./halving-loss";

/** The fractions of the columns and of the rows that are shaded. */
export interface ShadingRate {
  columns: number;
  rows: number;
}

interface RateAndLoss {
  rate: ShadingRate;
  loss: number;
}

export const FULL_RATE: ShadingRate = { columns: 1, rows: 1 };
/** Above this fraction of the columns, shading all of them costs less than stretching. */
export const MAX_REDUCED_COLUMNS = 3 / 4;

/** Estimated SSIM. The frame's limit leaves room for the estimate's error below the goal of 0.02. */
const MAX_TILE_LOSS = 0.045;
const MAX_FRAME_LOSS = 0.015;
/** Fitted to stills: the loss grows with this power of the distance between shaded pixels. */
const LOSS_EXPONENT = 2.2;

/**
 * From the fewest pixels to the most. With simple ratios, every few pixels one is shaded exactly where
 * it is shown. Lower rates would blur a coastline that crosses an otherwise plain tile.
 */
const REDUCED_RATES: ShadingRate[] = [
  { columns: 2 / 5, rows: 1 / 2 },
  { columns: 1 / 2, rows: 1 / 2 },
  { columns: 3 / 5, rows: 1 / 2 },
  { columns: 1 / 3, rows: 1 },
  { columns: 3 / 8, rows: 1 },
  { columns: MAX_REDUCED_COLUMNS, rows: 1 / 2 },
  { columns: 2 / 5, rows: 1 },
  { columns: 4 / 9, rows: 1 },
  { columns: 1 / 2, rows: 1 },
  { columns: 5 / 9, rows: 1 },
  { columns: 3 / 5, rows: 1 },
  { columns: 2 / 3, rows: 1 },
  { columns: MAX_REDUCED_COLUMNS, rows: 1 },
];

/** The loss of shading `fraction` of the pixels along an axis, relative to that of shading half. */
function getLossFactor(fraction: number): number {
  return fraction === 1 ? 0 : (0.5 / fraction) ** LOSS_EXPONENT;
}

const CHOICES = REDUCED_RATES.map((rate) => ({
  rate,
  columnFactor: getLossFactor(rate.columns),
  rowFactor: getLossFactor(rate.rows),
}));

function selectRate({ columnLoss, rowLoss }: HalvingLoss, maxLoss: number): RateAndLoss {
  for (const { rate, columnFactor, rowFactor } of CHOICES) {
    const loss = columnLoss * columnFactor + rowLoss * rowFactor;
    if (loss <= maxLoss) return { rate, loss };
  }
  return { rate: FULL_RATE, loss: 0 };
}

/** The lowest rate for each tile of a frame. A frame that is detailed throughout allows each less loss. */
export function selectShadingRates(tiles: readonly HalvingLoss[]): ShadingRate[] {
  const choices = tiles.map((tile) => selectRate(tile, MAX_TILE_LOSS));
  const frameLoss = choices.reduce((sum, { loss }) => sum + loss, 0) / tiles.length;
  if (frameLoss <= MAX_FRAME_LOSS) return choices.map(({ rate }) => rate);
  return tiles.map((tile) => selectRate(tile, (MAX_TILE_LOSS * MAX_FRAME_LOSS) / frameLoss).rate);
}
