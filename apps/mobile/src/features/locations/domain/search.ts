import type { Point } from '@bank/contract/locations';
import type { LocationQuery } from '@bank/contract/wire/locations';

export const placeQuery = (typed: string): LocationQuery =>
  /^[\d\s-]+$/.test(typed) ? { zip: typed } : { city: typed };

const coarse = (degrees: number) => Number(degrees.toFixed(2));

/** The bank learns the position only to about a kilometer. The exact one sorts the list on the phone. */
export const positionQuery = ({ lat, lng }: Point): LocationQuery => ({ lat: coarse(lat), lng: coarse(lng) });

export const formatMiles = (miles: number): string =>
  miles < 9.95 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US');
