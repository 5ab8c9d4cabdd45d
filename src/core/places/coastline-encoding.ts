/** Coastlines are clipped to square tiles, numbered row by row from 90° S 180° W. */
export const TILE_SIZE_DEG = 10;
export const TILE_COLUMN_COUNT = 360 / TILE_SIZE_DEG;
export const TILE_ROW_COUNT = 180 / TILE_SIZE_DEG;
/** Coordinates are whole units of about 220 m from the tile's south-west corner. */
export const UNITS_PER_DEGREE = 500;

// A ring is a string in the Encoded Polyline Algorithm Format: each coordinate is the zigzag-coded
// difference from the previous vertex, in groups of five bits. A string costs nothing until it is
// decoded, whereas a JSON array of numbers is built in full when its module loads.
const CHARACTER_OFFSET = 63;
const GROUP_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << GROUP_BIT_COUNT;
const GROUP_MASK = CONTINUATION_BIT - 1;

/** `units` alternates x and y. */
export function encodeRing(units: readonly number[]): string {
  let text = "";
  units.forEach((unit, index) => {
    const delta = unit - (units[index - 2] ?? 0);
    let bits = (delta << 1) ^ (delta >> 31);
    for (; bits > GROUP_MASK; bits >>= GROUP_BIT_COUNT) {
      text += String.fromCharCode(CHARACTER_OFFSET + CONTINUATION_BIT + (bits & GROUP_MASK));
    }
    text += String.fromCharCode(CHARACTER_OFFSET + bits);
  });
  return text;
}

/** Returns alternating longitudes and latitudes, for a tile with its corner at `west`, `south`. */
export function decodeRing(text: string, west: number, south: number): Float32Array {
  const degrees = new Float32Array(text.length);
  const position = [west, south];
  let coordinateCount = 0;
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index++) {
    const group = text.charCodeAt(index) - CHARACTER_OFFSET;
    bits |= (group & GROUP_MASK) << shift;
    shift += GROUP_BIT_COUNT;
    if (group & CONTINUATION_BIT) continue;
    const axis = coordinateCount % 2;
    position[axis] += ((bits >> 1) ^ -(bits & 1)) / UNITS_PER_DEGREE;
    degrees[coordinateCount++] = position[axis];
    bits = 0;
    shift = 0;
  }
  return degrees.subarray(0, coordinateCount);
}
