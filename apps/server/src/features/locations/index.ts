import { LOCATION_KINDS, NEAREST_PER_KIND, nearestFirst, type Point } from '@bank/contract/locations';
import { locationEndpoints, type LocationQuery } from '@bank/contract/wire/locations';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import { malformed } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { findPlace, type FoundPlace } from './find-place';

async function originOf({ lat, lng, zip, city }: LocationQuery): Promise<FoundPlace> {
  if ([lat ?? lng, zip, city].filter((given) => given !== undefined).length !== 1)
    throw malformed('Give one of: lat and lng, zip, or city');
  const typed = zip ?? city;
  if (typed !== undefined) return findPlace(typed, zip === undefined ? 'city' : 'zip');
  if (lat === undefined || lng === undefined)
    throw malformed('Give both lat and lng', lat === undefined ? 'lat' : 'lng');
  return { origin: { lat, lng }, placeName: null, namesakes: [] };
}

async function nearestLocations(db: Database, origin: Point) {
  // Rounded to a tenth of a meter, since the database calls a vanishingly small product an error.
  const [lat, lng] = [origin.lat.toFixed(6), origin.lng.toFixed(6)];
  // The cosine of the angle between two points on the globe, which is greatest for the nearest.
  const nearness = sql`sind(lat) * sind(${lat}) + cosd(lat) * cosd(${lat}) * cosd(lng - ${lng})`;
  const byKind = await Promise.all(
    LOCATION_KINDS.map((kind) =>
      db
        .selectFrom('locations')
        .selectAll()
        .where('kind', '=', kind)
        .orderBy(nearness, 'desc')
        .orderBy('id')
        .limit(NEAREST_PER_KIND)
        .execute(),
    ),
  );
  return nearestFirst(origin, byKind.flat()).map(({ place }) => place);
}

export const locations: Feature = {
  routes: routes(locationEndpoints, {
    'GET /locations': async ({ db, query }) => {
      const found = await originOf(query);
      return { ...found, ...wholeList(await nearestLocations(db, found.origin)) };
    },
  }),
};
