import type { Generated } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  idempotencyKeys: {
    userId: string;
    operation: string;
    key: string;
    fingerprint: string;
    createdId: Generated<string | null>;
    refusal: Generated<{ code: string; message: string; field?: string } | null>;
    expiresAt: string | null;
  };
  looseFiles: { path: string; deleteAfter: string };
  rateCounters: { bucket: string; minute: string; count: number };
}
