import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Point } from '@bank/contract/locations';
import { runApart } from '../../core/worker/run-apart';

export interface City {
  /** With its state, as in `Boston, MA`. */
  name: string;
  stateCode: string;
  /** Its ZIP codes' positions. Their number stands in for its size. */
  points: Point[];
}

interface Gazetteer {
  zips: Map<string, Point & { city: City }>;
  /** By `placeKey`. */
  cities: Map<string, City[]>;
  /** The `placeKey` of a state's code or name, to its code. */
  states: Map<string, string>;
}

const SHORT_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    nyc: 'newyork',
  }),
);

/** By county, the boroughs of New York that no postal address names. */
const BOROUGHS = new Map([
  ['New York', 'Manhattan'],
  ['Queens', 'Queens'],
]);

/** Without case, accents or punctuation, and with `D.C.` as one word. */
export const placeWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** With no spaces, since the data has both `Mc Lean` and `McAllen`. */
export const placeKey = (words: string[]): string =>
  words.map((word) => SHORT_FORMS.get(word) ?? word).join('');

// Unlike a mean, this is not dragged away by one outlying ZIP code.
const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const centreOf = ({ points }: City): Point => ({
  lat: median(points.map(({ lat }) => lat)),
  lng: median(points.map(({ lng }) => lng)),
});

async function load(): Promise<Gazetteer> {
  const { zips, cities, states }: Gazetteer = { zips: new Map(), cities: new Map(), states: new Map() };
  const cityNamed = (cityName: string, stateCode: string): City => {
    const key = placeKey(placeWords(cityName));
    const namesakes = cities.get(key) ?? [];
    let city = namesakes.find((namesake) => namesake.stateCode === stateCode);
    if (!city) {
      city = { name: stateCode ? `${cityName}, ${stateCode}` : cityName, stateCode, points: [] };
      if (stateCode) cities.set(key, namesakes.concat(city));
    }
    return city;
  };
  // Loading the packages here would stall every request, and hold their megabytes for good.
  const postalCodes = await runApart('listPostalCodes', []);
  if (!postalCodes) throw new Error('The postal codes did not load');
  for (const { zip, city: cityName, stateCode, stateName, county = '', lat, lng } of postalCodes) {
    if (zips.size % 1000 === 0) await nextTurn();
    const city = cityNamed(cityName, stateCode);
    const place = { lat, lng, city };
    const borough = stateCode === 'NY' && BOROUGHS.get(county);
    if (borough) cityNamed(borough, stateCode).points.push(place);
    // Unlike `push`, this leaves no spare room in tens of thousands of short lists.
    city.points = city.points.concat(place);
    zips.set(zip, place);
    if (stateCode && !states.has(placeKey([stateCode.toLowerCase()])))
      for (const spelling of [stateCode, stateName]) states.set(placeKey(placeWords(spelling)), stateCode);
  }
  // The postal names have no "City" and no "The".
  cities.set('thebronx', cities.get('bronx') ?? []);
  cities.set('newyorkcity', cities.get('newyork') ?? []);
  for (const spelling of ['usvi', 'usvirginislands']) states.set(spelling, 'VI');
  return { zips, cities, states };
}

let loaded: Promise<Gazetteer> | undefined;

/** It loads at the first search, a piece at a time. After a failure the next search tries again. */
export const gazetteer = (): Promise<Gazetteer> =>
  (loaded ??= load().catch((error: unknown) => {
    loaded = undefined;
    throw error;
  }));
