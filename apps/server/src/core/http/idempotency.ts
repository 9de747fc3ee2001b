import { createHash } from 'node:crypto';
import type { Endpoint } from '@bank/contract/wire/endpoint';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { HttpError, malformed } from '../errors';
import { withStagedFiles } from '../files/staging';
import { toHttpError } from './error-answers';
import type { AnyCall, Creator, Route } from './routes';

const HEADER = 'Idempotency-Key';

export function readIdempotencyKey({ headers }: FastifyRequest, { creates }: Endpoint): string | undefined {
  const key = headers['idempotency-key'];
  if (key === undefined && creates?.key !== 'required') return undefined;
  if (typeof key === 'string' && /^[ -~]{1,200}$/.test(key)) return key;
  throw malformed(`Send an ${HEADER} header of 1 to 200 ASCII characters`, HEADER);
}

const sha256 = (content: string | Buffer) => createHash('sha256').update(content).digest('hex');

/** The schema has put the fields in one order and spelling, so equal requests hash alike. */
const fingerprintOf = ({ params, body, uploads }: AnyCall) =>
  sha256(JSON.stringify([params, body, Object.values(uploads).map(sha256)]));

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
  const findKey = (db: Database) =>
    db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where((eb) => eb.and(identity));

  const claimAndCreate = async (db: Database, staged: Record<string, string>) => {
    const expiresAt = route.endpoint.creates?.permanent ? null : sql<string>`now() + interval '90 days'`;
    // Waits here while another request holds the same key.
    const claimed = await db
      .insertInto('idempotencyKeys')
      .values({ ...identity, fingerprint, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!claimed) return findKey(db).executeTakeFirstOrThrow();
    return db
      .updateTable('idempotencyKeys')
      .set(await outcomeOf(db, () => create(db, staged)))
      .where((eb) => eb.and(identity))
      .returningAll()
      .executeTakeFirstOrThrow();
  };

  const stored = (await findKey(call.db).executeTakeFirst()) ?? (await withFiles(claimAndCreate));
  if (stored.fingerprint !== fingerprint) {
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
