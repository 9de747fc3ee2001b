import type { Refusal } from '@bank/contract/refusal';

/** An answer other than success. `details` are added to the error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly details: Record<string, unknown> = {},
  ) {
    super(refusal.message);
  }
}

/** A mistake in a command or setting: shown as one line, without a stack. */
export class UsageError extends Error {}

/** Someone else's row gets the same answer as a missing one. */
export const notFound = (thing: string) =>
  new HttpError(404, { code: 'not_found', message: `${thing} not found` });

export const conflict = (code: string, message: string, details?: Record<string, unknown>) =>
  new HttpError(409, { code, message }, details);

export const bankBusy = () =>
  new HttpError(503, { code: 'busy', message: 'The bank is busy right now. Try again shortly' });

export const malformed = (message: string, field?: string) =>
  new HttpError(400, { code: 'malformed', message, field });

/** Turns the verdict of a contract rule into a 422. */
export function enforce(refusal: Refusal | undefined): void {
  if (refusal) throw new HttpError(422, refusal);
}

export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

export const isUniqueViolation = (error: unknown): boolean => errorCode(error) === '23505';

/** What may be logged of an error. Its message can quote a note or an amount, so that is left out. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return {
    type: error.constructor.name,
    code: errorCode(error),
    at: frames.match(/(?<=^ {4}at ).*/gm)?.slice(0, 6),
  };
}
