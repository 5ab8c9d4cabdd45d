/** Above this fraction of the columns, shading all of them costs less than stretching. */
export const MAX_STRETCHED_FRACTION = 3 / 4;

/** The SSIM that a band may lose. With the sky and the overlays, a frame then stays above 0.98. */
const MAX_LOSS = 0.03;
/** Fitted to stills: the loss grows with this power of the distance between shaded columns. */
const LOSS_EXPONENT = 2.2;

/** Simple ratios, so that every few columns one is shaded exactly where it is shown. */
const CHOICES = [1 / 3, 2 / 5, 1 / 2, 3 / 5, 2 / 3, MAX_STRETCHED_FRACTION].map((fraction) => ({
  fraction,
  maxHalvingLoss: MAX_LOSS * (2 * fraction) ** LOSS_EXPONENT,
}));

/** The fewest columns for a band that would lose `halvingLoss` of SSIM with half of them. */
export function selectColumnFraction(halvingLoss: number): number {
  for (const { fraction, maxHalvingLoss } of CHOICES) {
    if (halvingLoss <= maxHalvingLoss) return fraction;
  }
  return 1;
}
