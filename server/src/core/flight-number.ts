const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*([1-9]\d{0,3})$/;

/** Returns the canonical form (`lh 0400` is `LH400`), or null when `text` is no flight number. */
export function normalizeFlightNumber(text: string): string | null {
  const match = FLIGHT_NUMBER_PATTERN.exec(text.toUpperCase().replaceAll(/[\s-]/g, ""));
  return match && `${match[1]}${match[2]}`;
}
