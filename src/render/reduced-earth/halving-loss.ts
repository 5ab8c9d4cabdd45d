const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;
/** SSIM's window, and its constant that keeps flat areas from dividing by zero. */
const WINDOW_PX = 8;
const SSIM_STABILIZER = (0.03 * 255) ** 2;
/** The windows sample the row and need not cover it. */
const WINDOW_SPACING_PX = 20;

/**
 * Estimates the SSIM that a row of RGBA pixels would lose if every other pixel were the mean of its
 * neighbours. It reads only green, which carries most of the luminance.
 */
export function getHalvingLoss(row: Uint8Array): number {
  const windowCount = Math.floor(row.length / BYTES_PER_PIXEL / WINDOW_SPACING_PX);
  let lossSum = 0;
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    let offset = (windowIndex * WINDOW_SPACING_PX + 1) * BYTES_PER_PIXEL + GREEN_OFFSET;
    let previous = row[offset - BYTES_PER_PIXEL];
    let level = row[offset];
    let sum = 0;
    let squareSum = 0;
    let errorSquareSum = 0;
    for (let index = 0; index < WINDOW_PX; index++) {
      offset += BYTES_PER_PIXEL;
      const next = row[offset];
      const error = level - (previous + next) / 2;
      sum += level;
      squareSum += level * level;
      errorSquareSum += error * error;
      previous = level;
      level = next;
    }
    const variance = (squareSum - (sum * sum) / WINDOW_PX) / WINDOW_PX;
    // Only half of the pixels would have their error.
    lossSum += errorSquareSum / (2 * WINDOW_PX) / (2 * variance + SSIM_STABILIZER);
  }
  return lossSum / Math.max(1, windowCount);
}
