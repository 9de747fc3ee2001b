import { sql } from 'kysely';
import { selectValue } from '../database/connection';
import { HttpError } from '../errors';
import type { Services } from '../services';

/** Counters live in the database, so that a limit holds across servers. */
export function enforceRate(requestsThisMinute: number, limit: number): void {
  if (limit === 0 || requestsThisMinute <= limit) return;
  throw new HttpError(429, {
    code: 'too_many_requests',
    message: 'Too many requests. Try again in a minute',
  });
}

/** Before sign-in there is no user to count by, so `originOf` the request stands in. */
export async function limitAnonymous({ db, config }: Services, origin: string): Promise<void> {
  const limit = config.RATE_LIMIT_PER_MINUTE;
  if (limit > 0) enforceRate(await selectValue(db, sql<number>`count_request(${origin})`), limit);
}
