import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { keySetting, readSettings, type Environment } from './config';
import { inTransaction, type Database } from './database/connection';
import { UsageError } from './errors';

/** Encrypts the values that a copy of the database must not give away. */
export interface DataKey {
  /** Gives other text each time, so compare values by opening them. */
  seal: (value: string) => string;
  open: (sealed: string) => string;
}

const CIPHER = 'aes-256-gcm';
const FORMAT = 'v1.';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SEALING_BATCH = 5000;

const derive = (secret: string, purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));

function cipherUnder(key: Buffer): DataKey {
  return {
    seal(value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce);
      const parts = [nonce, cipher.update(value, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return FORMAT + Buffer.concat(parts).toString('base64url');
    },
    open(sealed) {
      const bytes = Buffer.from(sealed.slice(FORMAT.length), 'base64url');
      const cipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        cipher.final(),
      ]).toString();
    },
  };
}

/** Releases before 1.2.0 stored one-time code secrets as they are. */
async function sealPlainSecrets(db: Database, { seal }: DataKey): Promise<void> {
  const plain = db
    .selectFrom('credentials')
    .select(['userId', 'otpSecret'])
    .where('otpSecret', 'not like', `${FORMAT}%`);
  const rows = await plain.$narrowType<{ otpSecret: string }>().execute();
  for (let start = 0; start < rows.length; start += SEALING_BATCH) {
    const batch = rows.slice(start, start + SEALING_BATCH);
    await sql`update credentials set otp_secret = sealed
      from unnest(${batch.map((row) => row.userId)}::uuid[], ${batch.map((row) => seal(row.otpSecret))}::text[])
        as batch (id, sealed)
      where user_id = batch.id`.execute(db);
  }
}

/** The first key that a database meets becomes its own, and any other is refused. */
export async function openDataKey(db: Database, env: Environment): Promise<DataKey> {
  const { DATA_KEY } = readSettings(z.object({ DATA_KEY: keySetting }), env);
  const dataKey = cipherUnder(derive(DATA_KEY, 'sealing'));
  const fingerprint = derive(DATA_KEY, 'fingerprint');
  const known = db.selectFrom('dataKey').select('fingerprint');
  if (!(await known.executeTakeFirst())) {
    await inTransaction(db, async (db) => {
      const adoption = db
        .insertInto('dataKey')
        .values({ fingerprint })
        .onConflict((conflict) => conflict.doNothing());
      if (await adoption.returning('fingerprint').executeTakeFirst()) await sealPlainSecrets(db, dataKey);
    });
  }
  if (!fingerprint.equals((await known.executeTakeFirstOrThrow()).fingerprint))
    throw new UsageError("DATA_KEY: is not the key that this database's secrets are encrypted with");
  return dataKey;
}
