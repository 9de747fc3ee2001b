import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { BAD_BODY_VALUES, BAD_VALUES, forgedCursors } from './support/bad-input';
import { useBank } from './support/bank';
import { readAll } from './support/full-customer';
import { routesOf, send, valueAt, withValue } from './support/openapi-requests';
import { customerWithIds, examplesFor } from './support/route-examples';

const PUBLIC = [
  ...['GET /config', 'GET /demo-users', 'GET /health'],
  ...['POST /auth/login', 'POST /auth/logout', 'POST /auth/otp', 'POST /auth/refresh'],
];

/** Ids that select nothing rather than name a row, so an unknown one need not be an error. */
const SELECTS_NOTHING = [
  'DELETE /transactions/{id}/tags/{tagId} path.tagId 204',
  'GET /accounts/{id}/transactions query.tagId 200',
  'GET /statements query.accountId 200',
  'GET /tag-rules/preview query.tagId 200',
  'GET /transactions query.tagId 200',
  'GET /transactions/export query.tagId 200',
  'GET /transactions/photos query.tagId 200',
  'GET /transactions/summary query.tagId 200',
  'POST /transactions/bulk-tags body.exceptIds 200',
  'POST /transactions/bulk-tags body.filter.tagId 200',
];

/** Ids that the caller makes up for a new row, with the kind of row. They have a test of their own. */
const CHOSEN_IDS = [
  ['POST /merchants/tag', 'body.undoId', 'undo'],
  ['POST /receipts', 'body.id', 'photo'],
  ['POST /transactions/{id}/attachments', 'body.id', 'photo'],
  ['POST /transactions/bulk-tags', 'body.undoId', 'undo'],
];

const bank = useBank();
let routes, caller, victim, examples;

beforeAll(async () => {
  routes = routesOf((await bank.http.get('/openapi.json')).body);
  victim = await customerWithIds(bank);
  caller = await customerWithIds(bank);
  examples = examplesFor(caller);
});

/** Every row that the bank stores, by table, less its bookkeeping, which also notes a bulk change of no rows. */
async function storedRows() {
  await bank.runJob('match_receipts');
  const tables = await bank.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename not in ('loose_files', 'rate_counters', 'tag_changes')`,
  );
  const stored = {};
  for (const { tablename } of tables)
    stored[tablename] = (await bank.sql(`select t::text from ${tablename} t order by 1`)).map(({ t }) => t);
  return stored;
}

/** What is wrong with an answer, whatever was asked. */
function faultOf({ status, headers, body }) {
  if (status >= 500) return `answered ${status}`;
  if (headers.get('cache-control') !== 'no-store') return `${status} may be cached`;
  if (status >= 400 && !(body?.code && body.message && body.requestId)) return `${status} has no error body`;
}

const idPlaces = ({ name, inputs }) =>
  inputs
    .filter(({ place, takesId }) => takesId && !CHOSEN_IDS.some((one) => one[0] === name && one[1] === place))
    .map(({ place }) => place);

test('every route has examples, which use each of its inputs that takes an id', () => {
  expect(Object.keys(examples).sort()).toEqual(routes.map(({ name }) => name).sort());
  const ownIds = Object.values(caller.ids);
  const isOwn = (value) => [value].flat().some((id) => ownIds.includes(id));
  const unused = routes
    .filter(({ isPublic }) => !isPublic)
    .flatMap((route) =>
      idPlaces(route)
        .filter((place) => !examples[route.name].some((example) => isOwn(valueAt(example, place))))
        .map((place) => `${route.name} ${place}`),
    );
  expect(unused).toEqual([]);
});

test('the examples succeed for their own customer', async () => {
  const owner = await customerWithIds(bank);
  for (const [name, requests] of Object.entries(examplesFor(owner))) {
    const route = routes.find((one) => one.name === name);
    for (const request of requests) {
      const answer = await send(owner, route, request);
      const expected = request.status ? [request.status] : [200, 201, 204];
      expect.soft(expected, `${name}: ${answer.body?.message}`).toContain(answer.status);
      expect.soft(faultOf(answer), name).toBeUndefined();
    }
  }
});

test('only the public routes answer without a token', async () => {
  expect(routes.flatMap(({ name, isPublic }) => (isPublic ? [name] : [])).sort()).toEqual(PUBLIC);
  const before = await storedRows();
  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    const answer = await send(bank.http, route, examples[route.name][0]);
    expect.soft([answer.status, faultOf(answer)], route.name).toEqual([401, undefined]);
  }
  expect(await storedRows()).toEqual(before);
});

test("another user's id is answered like one that does not exist, and changes nothing", async () => {
  const theirs = examplesFor(victim);
  const seen = ({ status, body, bytes }) => [
    status,
    body ? { ...body, requestId: 0, undoId: 0 } : bytes.toString(),
  ];
  const before = await storedRows();
  const answered = new Set();
  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    for (const [index, example] of examples[route.name].entries()) {
      const places = idPlaces(route).filter((place) => valueAt(example, place));
      // Each id alone among the caller's own, then all of them together.
      for (const swapped of [...places.map((place) => [place]), ...(places.length > 1 ? [places] : [])]) {
        const using = (idAt) =>
          send(
            caller,
            route,
            swapped.reduce((request, place) => withValue(request, place, idAt(place)), example),
          );
        const foreign = await using((place) => valueAt(theirs[route.name][index], place));
        const unknown = await using((place) =>
          Array.isArray(valueAt(example, place)) ? [randomUUID()] : randomUUID(),
        );
        const label = `${route.name} ${swapped.join(' ')}`;
        expect.soft(faultOf(foreign), label).toBeUndefined();
        expect.soft(seen(foreign), label).toEqual(seen(unknown));
        if (foreign.status !== 404) answered.add(`${label} ${foreign.status}`);
      }
    }
  }
  expect.soft([...answered].sort()).toEqual(SELECTS_NOTHING);
  expect(await storedRows()).toEqual(before);
});

test.each(CHOSEN_IDS)("%s cannot reach another user's row by choosing its id", async (name, place, kind) => {
  const before = await readAll(victim, victim.paths);
  const route = routes.find((one) => one.name === name);
  const answer = await send(caller, route, withValue(examples[name][0], place, victim.ids[kind]));
  await caller.post(`/undo/${victim.ids[kind]}`);
  expect(faultOf(answer)).toBeUndefined();
  expect(answer.bytes.toString()).not.toContain(victim.ids.row);
  expect(await readAll(victim, victim.paths)).toEqual(before);
});

test("no answer holds another user's rows", async () => {
  const theirs = new RegExp([victim.userId, ...Object.values(victim.ids)].join('|'));
  for (const route of routes.filter(({ method }) => method === 'GET')) {
    for (const example of examples[route.name])
      expect.soft((await send(caller, route, example)).bytes.toString(), route.name).not.toMatch(theirs);
  }
});

test('no input causes a server error', { timeout: 300_000 }, async () => {
  const faults = new Set();
  for (const route of routes) {
    const requests = examples[route.name];
    for (const { place } of route.inputs) {
      const example = requests.find((request) => valueAt(request, place) !== undefined) ?? requests.at(-1);
      let values = place.startsWith('body') ? BAD_BODY_VALUES : BAD_VALUES;
      if (place === 'query.cursor') {
        const firstPage = await send(caller, route, withValue(example, 'query.limit', 1));
        values = [...values, ...forgedCursors(firstPage.body.nextCursor)];
      }
      await Promise.all(
        values.map(async (value) => {
          const fault = faultOf(await send(caller, route, withValue(example, place, value)));
          if (fault) faults.add(`${route.name} ${place} = ${JSON.stringify(value)?.slice(0, 60)}: ${fault}`);
        }),
      );
    }
  }
  expect([...faults]).toEqual([]);
  // An error after a download has begun cannot change its status, and shows only here.
  expect(bank.logs.filter((line) => /"level":[56]0/.test(line))).toEqual([]);
});
