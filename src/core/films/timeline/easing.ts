import type { TimeSpan } from "./film-timeline";

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function mix(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** 0 up to `from`, 1 from `to`, and an S-curve between them. */
export function smoothstep(from: number, to: number, value: number): number {
  const fraction = clamp((value - from) / (to - from), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** 0 up to `from`, 1 from `to`, and a fast start with a slow end between them. */
export function easeOut(from: number, to: number, value: number): number {
  return 1 - (1 - clamp((value - from) / (to - from), 0, 1)) ** 3;
}

/** 1 inside `span`, fading in and out over `fadeSec` within its ends. */
export function getSpanOpacity(span: TimeSpan, timeSec: number, fadeSec: number): number {
  if (timeSec <= span.startSec || timeSec >= span.endSec) return 0;
  return smoothstep(0, fadeSec, Math.min(timeSec - span.startSec, span.endSec - timeSec));
}

/** Eases through `stops`, which are `[input, output]` pairs in ascending order of input. */
export function interpolateStops(
  stops: readonly (readonly [number, number])[],
  input: number,
): number {
  let index = 1;
  while (index < stops.length - 1 && stops[index][0] < input) index++;
  const from = stops[index - 1];
  const to = stops[index];
  return mix(from[1], to[1], smoothstep(from[0], to[0], input));
}
