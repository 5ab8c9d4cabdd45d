import { normalizeVector, type Vector3 } from "@/core/geo/vector";

import { clamp, mix } from "./easing";

/**
 * Gaussian filter with a standard deviation of `sigma` samples. `edge` extends the series beyond its
 * ends: "hold" repeats the end value, and "pin" mirrors the series through it, so the ends keep their values.
 */
export function smoothSeries(
  values: readonly number[],
  sigma: number,
  edge: "hold" | "pin" = "hold",
): number[] {
  const lastIndex = values.length - 1;
  const radius = Math.min(lastIndex, Math.ceil(sigma * 2.5));
  const weights: number[] = [];
  for (let offset = -radius; offset <= radius; offset++) {
    weights.push(Math.exp(-(offset * offset) / (2 * sigma * sigma)));
  }
  const weightSum = weights.reduce((sum, weight) => sum + weight);

  const padded: number[] = [];
  for (let index = -radius; index <= lastIndex + radius; index++) {
    const endIndex = clamp(index, 0, lastIndex);
    const end = values[endIndex];
    padded.push(edge === "hold" ? end : 2 * end - values[2 * endIndex - index]);
  }
  const smoothed: number[] = [];
  for (let center = radius; center <= lastIndex + radius; center++) {
    let sum = weights[radius] * padded[center];
    for (let offset = 1; offset <= radius; offset++) {
      sum += weights[radius + offset] * (padded[center - offset] + padded[center + offset]);
    }
    smoothed.push(sum / weightSum);
  }
  return smoothed;
}

export function smoothUnitVectors(
  vectors: readonly Vector3[],
  sigma: number,
  edge: "hold" | "pin" = "hold",
): Vector3[] {
  const [x, y, z] = [0, 1, 2].map((axis) =>
    smoothSeries(
      vectors.map((vector) => vector[axis]),
      sigma,
      edge,
    ),
  );
  return vectors.map((_, index) => normalizeVector([x[index], y[index], z[index]]));
}

/** Replaces each value with the largest within `radius` samples. */
export function dilateSeries(values: readonly number[], radius: number): number[] {
  return values.map((_, index) =>
    Math.max(...values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}

/** Raises values until neighbours differ by at most `maxSlope`. No value is lowered. */
export function raiseToMaxSlope(values: readonly number[], maxSlope: number): number[] {
  const raised = [...values];
  for (let index = 1; index < raised.length; index++) {
    raised[index] = Math.max(raised[index], raised[index - 1] - maxSlope);
  }
  for (let index = raised.length - 2; index >= 0; index--) {
    raised[index] = Math.max(raised[index], raised[index + 1] - maxSlope);
  }
  return raised;
}

/** Linear interpolation at the fractional `index`. */
export function sampleSeries(values: readonly number[], index: number): number {
  const lowIndex = clamp(Math.floor(index), 0, values.length - 2);
  return mix(values[lowIndex], values[lowIndex + 1], index - lowIndex);
}

/** The fractional index at which the ascending `values` reach `value`, clamped to the series. */
export function findSeriesIndex(values: readonly number[], value: number): number {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (values[middleIndex] < value) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const step = values[highIndex] - values[lowIndex];
  return lowIndex + (step > 0 ? clamp((value - values[lowIndex]) / step, 0, 1) : 0);
}

export function createSeries<T>(count: number, getValue: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => getValue(index));
}
