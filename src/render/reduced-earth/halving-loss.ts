/** The SSIM that ground would lose if every other column, or row, were the mean of its neighbours. */
export interface HalvingLoss {
  columnLoss: number;
  rowLoss: number;
}

export const NO_LOSS: HalvingLoss = { columnLoss: 0, rowLoss: 0 };

const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;
/** SSIM's window, and its constant that keeps flat areas from dividing by zero. */
const WINDOW_PX = 8;
const SSIM_STABILIZER = (0.03 * 255) ** 2;
/** The windows sample the row and need not cover it. */
const WINDOW_SPACING_PX = 16;
/**
 * SSIM barely counts a few bright towns in a tile of dark sea, but the eye does. Their mean square error
 * therefore counts as a loss too, up to one that keeps all rows and half of the columns.
 */
const LOSS_PER_SQUARE_LEVEL = 1 / 300;
const MAX_HIGHLIGHT_LOSS = 0.04;

/**
 * Estimates the loss from `left` to `right` on the middle one of three `rows` of RGBA pixels, when they
 * are shown at `contrast` from 0 to 1. It reads only green, which carries most of the luminance.
 */
export function getHalvingLoss(
  rows: Uint8Array,
  { left, right }: { left: number; right: number },
  contrast: number,
): HalvingLoss {
  const rowByteCount = rows.length / 3;
  const windowCount = Math.floor((right - left) / WINDOW_SPACING_PX);
  const stabilizer = SSIM_STABILIZER / (contrast * contrast);
  // The squares are 4 times too large, and only half of the pixels would have their error.
  const errorScale = 1 / (8 * WINDOW_PX * Math.max(1, windowCount));
  let columnLoss = 0;
  let rowLoss = 0;
  let meanSquareError = 0;
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    const start = rowByteCount + (left + windowIndex * WINDOW_SPACING_PX + 1) * BYTES_PER_PIXEL;
    const end = start + WINDOW_PX * BYTES_PER_PIXEL;
    let sum = 0;
    let squareSum = 0;
    let columnErrorSum = 0;
    let rowErrorSum = 0;
    for (let offset = start + GREEN_OFFSET; offset < end; offset += BYTES_PER_PIXEL) {
      const level = rows[offset];
      // Doubled, so that the loop has only integers, which an interpreter does not allocate.
      const columnError =
        2 * level - rows[offset - BYTES_PER_PIXEL] - rows[offset + BYTES_PER_PIXEL];
      const rowError = 2 * level - rows[offset - rowByteCount] - rows[offset + rowByteCount];
      sum += level;
      squareSum += level * level;
      columnErrorSum += columnError * columnError;
      rowErrorSum += rowError * rowError;
    }
    const variance = (squareSum - (sum * sum) / WINDOW_PX) / WINDOW_PX;
    const weight = errorScale / (2 * variance + stabilizer);
    columnLoss += columnErrorSum * weight;
    rowLoss += rowErrorSum * weight;
    meanSquareError += columnErrorSum * errorScale;
  }
  const highlightLoss = Math.min(
    MAX_HIGHLIGHT_LOSS,
    meanSquareError * contrast ** 2 * LOSS_PER_SQUARE_LEVEL,
  );
  return {
    columnLoss: Math.max(columnLoss, highlightLoss),
    rowLoss: Math.max(rowLoss, highlightLoss),
  };
}
