import { milesBetween } from '@bank/contract/locations';
import { beforeAll, expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();
let user;
beforeAll(async () => void (user = await bank.customer()));

const search = (query) => user.get(`/locations?${new URLSearchParams(query)}`);
const addArguments = (fields) => {
  const all = {
    kind: 'ATM',
    name: 'Lobby',
    address: '1 Main St',
    lat: 0,
    lng: 0,
    hours: 'Always',
    ...fields,
  };
  return ['location', 'add', ...Object.entries(all).flatMap(([name, value]) => [`--${name}`, value])];
};

test.each([
  ['zip', '02134', 'Allston, MA 02134'],
  ['zip', ' 02134-1001 ', 'Allston, MA 02134'],
  ['zip', '021341001', 'Allston, MA 02134'],
  ['city', 'Boston, MA 02134, USA', 'Allston, MA 02134'],
  ['city', 'saint paul mn', 'Saint Paul, MN'],
  ['city', 'St. Paul, MN', 'Saint Paul, MN'],
  ['city', 'st.paul,minnesota', 'Saint Paul, MN'],
  ['city', 'Boston', 'Boston, MA'],
  ['city', 'Boston GA', 'Boston, GA'],
  ['city', 'new york', 'New York, NY'],
  ['city', 'New York City', 'New York, NY'],
  ['city', 'new york city, ny', 'New York, NY'],
  ['city', 'Manhattan, NY', 'Manhattan, NY'],
  ['city', 'Manhattan KS', 'Manhattan, KS'],
  ['city', 'Queens, NY', 'Queens, NY'],
  ['city', 'The Bronx', 'Bronx, NY'],
  ['city', 'West New York', 'West New York, NJ'],
  ['city', 'Washington, D.C.', 'Washington, DC'],
  ['city', 'Charleston West Virginia', 'Charleston, WV'],
  ['city', 'Billings, MT', 'Billings, MT'],
  ['city', 'McLean VA', 'Mc Lean, VA'],
  ['city', 'O’Fallon, MO', 'O Fallon, MO'],
  ['city', 'winston salem', 'Winston-Salem, NC'],
  ['city', 'San José CA', 'San Jose, CA'],
  ['zip', '00901', 'San Juan, PR 00901'],
  ['zip', '96860', 'Jbphh, HI 96860'],
  ['city', 'Mayagüez, Puerto Rico', 'Mayaguez, PR'],
  ['city', 'Hagåtña, Guam', 'Hagatna, GU'],
  ['city', 'Saint Thomas, U.S. Virgin Islands', 'St Thomas, VI'],
  ['city', 'Saipan', 'Saipan, MP'],
  ['zip', '96799', 'Pago Pago, AS 96799'],
])('reads the %s "%s"', async (field, typed, placeName) => {
  expect((await search({ [field]: typed })).body).toMatchObject({ placeName });
});

test('a city is placed at its center', async () => {
  const { origin } = (await search({ city: 'St. Paul, MN' })).body;
  expect(milesBetween(origin, { lat: 44.9537, lng: -93.09 })).toBeLessThan(3);
});

test.each([
  [{ zip: '00000' }, 422, 'ZIP code 00000 was not found'],
  [{ zip: '2134' }, 422, 'A ZIP code has 5 digits'],
  [{ city: 'Chicago, TX' }, 422, 'No US city named “Chicago, TX”'],
  [{ city: '🏦' }, 422, 'No US city named'],
  [{ city: ' ' }, 422, 'Enter a ZIP code or a city'],
  [{ city: 'Springfield' }, 422, 'More than one place is named “Springfield”'],
  [{ city: 'Maine' }, 422, '“Maine” is a state or territory'],
  [{ city: 'x'.repeat(101) }, 400, 'at most 100 characters'],
  [{}, 400, 'Give one of'],
  [{ zip: '02134', lat: 1, lng: 1 }, 400, 'Give one of'],
  [{ lat: 1 }, 400, 'Give both lat and lng'],
  [{ lat: '', lng: '' }, 400, 'degrees from -90 to 90'],
  [{ lat: 0, lng: 181 }, 400, 'degrees from -180 to 180'],
])('refuses %j', async (query, status, reason) => {
  expect(await search(query)).toMatchObject({ status, body: { message: expect.stringContaining(reason) } });
});

test('an ambiguous name comes with places that can be searched for', async () => {
  const { suggestions } = (await search({ city: 'portland' })).body;
  expect(suggestions.slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  for (const city of suggestions) expect((await search({ city })).body.placeName).toBe(city);
});

test('a name that is taken for the large city comes with its namesakes', async () => {
  expect((await search({ city: 'boston' })).body.namesakes).toContain('Boston, GA');
  expect((await search({ city: 'boston ma' })).body.namesakes).toEqual([]);
});

test('gives the nearest 100 of each kind, measured across the date line', async () => {
  await bank.sql(`insert into locations (kind, name, address, lat, lng, hours)
    select 'atm', 'West ' || n, 'Shore', 52, 179 - n * 0.01, 'Always' from generate_series(1, 120) n`);
  await bank.cli(...addArguments({ name: 'Across', lat: 52, lng: -179.9 }));
  const far = await bank.cli(...addArguments({ kind: 'branch', name: 'Far' }));
  const names = async () => (await search({ lat: 52, lng: 179.9 })).body.items.map(({ name }) => name);
  expect(await names()).toEqual(['Across', ...Array.from({ length: 99 }, (_, n) => `West ${n + 1}`), 'Far']);
  await bank.cli('location', 'remove', far.id);
  expect(await names()).not.toContain('Far');
});

test('a position too close to measure is no failure', async () => {
  await bank.cli(...addArguments({}));
  expect((await search({ lat: '1e-200', lng: '5e-324' })).status).toBe(200);
});

test.each([
  [{ lat: 91 }, 'from -90 to 90'],
  [{ lng: '71 W' }, 'from -180 to 180'],
  [{ kind: 'kiosk' }, 'Choose from branch, atm'],
])('"location add" refuses %j', async (fields, reason) => {
  expect((await bank.run(...addArguments(fields))).stderr).toContain(reason);
});
