import { tidy } from '@bank/contract/text';
import type { Nearby } from '@bank/contract/wire/locations';
import { HttpError } from '../../core/errors';
import { centreOf, gazetteer, placeKey, placeWords, type City } from './gazetteer';

export type FoundPlace = Omit<Nearby, 'items' | 'nextCursor'>;

/** A bare name means the large city when it has this many times the ZIP codes of any namesake. */
const CLEAR_LEAD = 10;
const MAX_SUGGESTIONS = 6;

const ZIP_AT_END = /(?:^|[\s,])(\d{5})(?:\s*\p{Pd}?\s*\d{4})?$/u;
const COUNTRY_AT_END = /[\s,]+(usa?|u\.s\.(a\.?)?|united states)$/i;

/** Every city that the words can mean, read with and without a state at their end. Largest first. */
async function citiesNamed(words: string[]): Promise<City[]> {
  const { cities, states } = await gazetteer();
  const named = (count: number) => cities.get(placeKey(words.slice(0, count))) ?? [];
  const inState = words.flatMap((_, count) => {
    const stateCode = states.get(placeKey(words.slice(count)));
    return named(count).filter((city) => city.stateCode === stateCode);
  });
  return [...named(words.length), ...inState].sort(
    (a, b) => b.points.length - a.points.length || a.name.localeCompare(b.name),
  );
}

/** Reads a ZIP code or a city as people type them. `field` names the parameter in refusals. */
export async function findPlace(typed: string, field: string): Promise<FoundPlace> {
  const refuse = (code: string, message: string, details?: Record<string, unknown>): never => {
    throw new HttpError(422, { code, message, field }, details);
  };
  const text = tidy(typed.normalize('NFKC')).replace(COUNTRY_AT_END, '');
  if (text === '') refuse('place_missing', 'Enter a ZIP code or a city');

  const zip = ZIP_AT_END.exec(text)?.[1];
  const { zips, states } = await gazetteer();
  if (zip) {
    const { city, ...origin } = zips.get(zip) ?? refuse('place_unknown', `ZIP code ${zip} was not found`);
    return { origin, placeName: `${city.name} ${zip}`, namesakes: [] };
  }
  if (/^[\d\s-]+$/.test(text)) refuse('zip_malformed', 'A ZIP code has 5 digits, as in 02134');

  const words = placeWords(text);
  const cities = await citiesNamed(words);
  const [first, second] = cities;
  const suggestions = cities.slice(0, MAX_SUGGESTIONS).map(({ name }) => name);
  // New York and Washington are large cities too, but Maine hardly means the village in New York.
  if (states.has(placeKey(words)) && (first?.points.length ?? 0) < CLEAR_LEAD)
    refuse('place_ambiguous', `“${text}” is a state or territory. Add a city, or try a ZIP code`, {
      suggestions,
    });
  if (!first)
    return refuse(
      'place_unknown',
      `No US city named “${text}” was found. Check the spelling, or try a ZIP code`,
    );
  if (!second || first.points.length >= second.points.length * CLEAR_LEAD)
    return { origin: centreOf(first), placeName: first.name, namesakes: suggestions.slice(1) };
  return refuse(
    'place_ambiguous',
    `More than one place is named “${text}”. Add the state, as in ${first.name}`,
    { suggestions },
  );
}
