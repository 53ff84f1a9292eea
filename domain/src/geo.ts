export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_008.8;

/** Within this distance of a farm, a truck is at it. */
export const AT_FARM_METRES = 500;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A record's position, where it has one. */
export function pointOf({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Point | null {
  return typeof lat === "number" && typeof lng === "number"
    ? { lat, lng }
    : null;
}
