import { createHash } from 'node:crypto';
import { KEY_VOIDED } from '@bank/contract/money-rules';
import type { Endpoint } from '@bank/contract/wire/endpoint';
import type { EndpointName } from '@bank/contract/wire/endpoints';
import { IDEMPOTENCY_KEY } from '@bank/contract/wire/submissions';
import type { FastifyRequest } from 'fastify';
import { sql, type InsertObject } from 'kysely';
import type { Database } from '../database/connection';
import type { DB } from '../database/tables';
import { HttpError, malformed } from '../errors';
import { withStagedFiles } from '../files/staging';
import { toHttpError } from './error-answers';
import type { AnyCall, Creator, Route } from './routes';

const HEADER = 'Idempotency-Key';

export function readIdempotencyKey({ headers }: FastifyRequest, { creates }: Endpoint): string | undefined {
  const key = headers['idempotency-key'];
  if (key === undefined && creates?.key !== 'required') return undefined;
  if (typeof key === 'string' && IDEMPOTENCY_KEY.test(key)) return key;
  throw malformed(`Send an ${HEADER} header of 1 to 200 ASCII characters`, HEADER);
}

const sha256 = (content: string | Buffer) => createHash('sha256').update(content).digest('hex');

/** The schema has put the fields in one order and spelling, so equal requests hash alike. */
const fingerprintOf = ({ params, body, uploads }: AnyCall) =>
  sha256(JSON.stringify([params, body, Object.values(uploads).map(sha256)]));

const findKey = (db: Database, identity: { userId: string; operation: string; key: string }) =>
  db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where((eb) => eb.and(identity));

/** Waits while another request holds the same key. Undefined if the key was taken. */
const claimKey = (db: Database, row: InsertObject<DB, 'idempotencyKeys'>) =>
  db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

/**
 * Settles an unused key with a refusal, for good. It claims the key as a request would, so of the two exactly one
 * wins. Returns the id of the row that the key has made, if it has.
 */
export async function voidKey(db: Database, userId: string, operation: EndpointName, key: string) {
  const identity = { userId, operation, key };
  await claimKey(db, { ...identity, fingerprint: '', refusal: KEY_VOIDED, expiresAt: null });
  return (await findKey(db, identity).executeTakeFirstOrThrow()).createdId;
}

/** Creates a row at most once per key. A repeat gets that row as it is now, or the same refusal. */
export async function createOnce(
  route: Route,
  creator: Creator<AnyCall, unknown>,
  call: AnyCall,
  key?: string,
) {
  const create = (db: Database, staged: Record<string, string>) =>
    creator.create({ ...call, db, idempotencyKey: key }, staged);
  const withFiles = <Result>(work: (db: Database, staged: Record<string, string>) => Promise<Result>) =>
    withStagedFiles(call, async (stage) => {
      const staged = (await creator.stageFiles?.(call, stage)) ?? {};
      return call.db.transaction().execute((db) => work(db, staged));
    });
  if (key === undefined) return creator.read(call, await withFiles(create));

  const identity = { userId: call.userId, operation: route.name, key };
  const fingerprint = fingerprintOf(call);

  const claimAndCreate = async (db: Database, staged: Record<string, string>) => {
    const expiresAt = route.endpoint.creates?.permanent ? null : sql<string>`now() + interval '90 days'`;
    const claimed = await claimKey(db, { ...identity, fingerprint, expiresAt });
    if (!claimed) return findKey(db, identity).executeTakeFirstOrThrow();
    return db
      .updateTable('idempotencyKeys')
      .set(await outcomeOf(db, () => create(db, staged)))
      .where((eb) => eb.and(identity))
      .returningAll()
      .executeTakeFirstOrThrow();
  };

  const stored = (await findKey(call.db, identity).executeTakeFirst()) ?? (await withFiles(claimAndCreate));
  if (stored.fingerprint !== fingerprint && stored.refusal?.code !== KEY_VOIDED.code) {
    const message = `This ${HEADER} was already used for a different request`;
    throw new HttpError(422, { code: 'idempotency_mismatch', message });
  }
  if (stored.refusal) throw new HttpError(422, stored.refusal);
  return creator.read(call, stored.createdId ?? '');
}

/** A rule's refusal settles the key too, so its work is undone and the refusal kept. Other errors free the key. */
async function outcomeOf(db: Database, create: () => Promise<string>) {
  await sql`savepoint creation`.execute(db);
  try {
    return { createdId: await create() };
  } catch (error) {
    const answer = toHttpError(error);
    if (answer?.status !== 422) throw error;
    await sql`rollback to savepoint creation`.execute(db);
    return { refusal: answer.refusal };
  }
}
