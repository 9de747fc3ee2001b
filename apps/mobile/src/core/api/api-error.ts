import type { Refusal } from '@bank/contract/refusal';

/**
 * - `network`: no answer from the bank, so a write may or may not have happened.
 * - `cancelled`: the caller gave up, or the user signed out meanwhile.
 * - `expected`: the bank refused, and said why.
 * - `unexpected`: the bank failed.
 */
export type ApiErrorKind = 'network' | 'cancelled' | 'expected' | 'unexpected';

export class ApiError extends Error {
  /** Set when the sign-in itself is over, not just its access token. */
  endsSignIn = false;

  /** `body` holds the bank's sentence. It is kept out of `message`, which crash reports upload. */
  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number,
    readonly body: Refusal & Record<string, unknown>,
  ) {
    super(`API call failed: ${kind} ${status} ${body.code}`);
  }

  get code(): string {
    return this.body.code;
  }

  /** True when a write must be repeated with the same idempotency key, or not at all. */
  get outcomeUnknown(): boolean {
    return this.kind !== 'expected' || [401, 426, 429].includes(this.status) || this.code === 'in_progress';
  }
}

export const networkError = () => new ApiError('network', 0, { code: 'network', message: '' });

export const cancelledError = () => new ApiError('cancelled', 0, { code: 'cancelled', message: '' });

export function answerError(status: number, body: Refusal): ApiError {
  const kind = body.code === 'unavailable' ? 'network' : status >= 500 ? 'unexpected' : 'expected';
  return new ApiError(kind, status, { ...body });
}

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** The bank turns an old app away before it reads the request. */
export const isGateRefusal = (error: unknown): boolean => error instanceof ApiError && error.status === 426;

/** For a delete: when the first answer was lost, the retry finds nothing, and that is success. */
export function unlessAlreadyGone(error: unknown): void {
  if (!hasCode(error, 'not_found')) throw error;
}
