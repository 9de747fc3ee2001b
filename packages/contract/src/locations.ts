export const LOCATION_KINDS = ['branch', 'atm'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

/** How many locations of each kind a search returns. */
export const NEAREST_PER_KIND = 100;

export const MAX_PLACE_LENGTH = 100;

/** In degrees. */
export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_MILES = 3958.8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** In a straight line over the globe. */
export function milesBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const nearestFirst = <Place extends Point>(origin: Point, places: readonly Place[]) =>
  places.map((place) => ({ place, miles: milesBetween(origin, place) })).sort((a, b) => a.miles - b.miles);
