/** A position in degrees (WGS 84). */
export interface GeoPoint {
  lat: number;
  lon: number;
}

/** An observed position of an aircraft. */
export interface TrackPoint extends GeoPoint {
  altM: number | null;
  /** Epoch milliseconds. */
  t: number | null;
}

/** A vertex of a route. Consecutive vertices are joined by great circles. */
export interface RouteVertex extends TrackPoint {
  /** True when the segment that ends at this vertex fills a gap in a track. It is drawn dashed. */
  isBridged: boolean;
}
