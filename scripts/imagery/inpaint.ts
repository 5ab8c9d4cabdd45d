/** One colour channel of an equirectangular image. NaN marks a pixel without a value. */
export interface Channel {
  values: Float32Array;
  width: number;
  height: number;
}

/** Halves the size, averaging only the pixels that have a value. */
function downsampleChannel(channel: Channel): Channel {
  const width = Math.ceil(channel.width / 2);
  const height = Math.ceil(channel.height / 2);
  const sums = new Float32Array(width * height);
  const counts = new Uint8Array(width * height);
  for (let y = 0; y < channel.height; y++) {
    for (let x = 0; x < channel.width; x++) {
      const value = channel.values[y * channel.width + x];
      if (Number.isNaN(value)) continue;
      const index = (y >> 1) * width + (x >> 1);
      sums[index] += value;
      counts[index]++;
    }
  }
  return { values: sums.map((sum, index) => sum / counts[index]), width, height };
}

function sampleBilinear({ values, width, height }: Channel, x: number, y: number): number {
  const left = (Math.floor(x) + width) % width;
  const right = (left + 1) % width;
  const top = Math.max(0, Math.floor(y)) * width;
  const bottom = Math.min(height - 1, Math.floor(y) + 1) * width;
  const fractionX = x - Math.floor(x);
  const upper = values[top + left] * (1 - fractionX) + values[top + right] * fractionX;
  const lower = values[bottom + left] * (1 - fractionX) + values[bottom + right] * fractionX;
  return upper + (lower - upper) * (y - Math.floor(y));
}

/** Replaces every NaN with a smooth blend of the nearest values (pull-push interpolation). */
export function inpaintChannel(channel: Channel): Channel {
  const { values, width } = channel;
  if (width === 1) return channel;
  const coarse = inpaintChannel(downsampleChannel(channel));
  const filledValues = values.map((value, index) =>
    Number.isNaN(value)
      ? sampleBilinear(coarse, (index % width) / 2 - 0.25, Math.floor(index / width) / 2 - 0.25)
      : value,
  );
  return { ...channel, values: filledValues };
}
