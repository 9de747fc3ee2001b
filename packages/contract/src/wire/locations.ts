import { z } from 'zod';
import { LOCATION_KINDS, MAX_PLACE_LENGTH, NEAREST_PER_KIND } from '../locations';
import { id, listOf, text } from './common';
import type { EndpointTable } from './endpoint';

const point = z.object({ lat: z.number(), lng: z.number() });

const location = point.extend({
  id,
  kind: z.enum(LOCATION_KINDS),
  name: z.string(),
  address: z.string(),
  hours: z.string(),
});
export type BankLocation = z.output<typeof location>;

const nearby = listOf(location).extend({
  origin: point,
  placeName: z.string().nullable().describe('How a ZIP code or city was understood'),
  namesakes: z.array(z.string()).describe('Much smaller places that the name could also mean'),
});
export type Nearby = z.output<typeof nearby>;

function degrees(limit: number) {
  const message = `must be a number of degrees from -${limit} to ${limit}`;
  // Plain coercion would read an empty value as 0.
  const toNumber = (given: unknown) => (typeof given === 'string' && given.trim() ? Number(given) : given);
  return z.preprocess(toNumber, z.number(message).min(-limit, message).max(limit, message));
}

const typedPlace = text.max(MAX_PLACE_LENGTH, `can have at most ${MAX_PLACE_LENGTH} characters`);

const locationQuery = z.object({
  lat: degrees(90).optional(),
  lng: degrees(180).optional(),
  zip: typedPlace.optional(),
  city: typedPlace.optional(),
});
export type LocationQuery = z.output<typeof locationQuery>;

export const locationEndpoints = {
  'GET /locations': {
    summary: `The ${NEAREST_PER_KIND} branches and ${NEAREST_PER_KIND} ATMs nearest to lat and lng, a zip or a city`,
    query: locationQuery,
    response: nearby,
  },
} as const satisfies EndpointTable;
