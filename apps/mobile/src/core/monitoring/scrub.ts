import { ApiError } from '../api/api-error';

/** `at name (place:line:column)`, as Hermes and V8 write it. */
const FRAME = /^ +at .*(:\d+:\d+\)?|\(native\))$/;

const matching = (value: unknown, pattern: RegExp) =>
  typeof value === 'string' && pattern.test(value) ? [value] : [];

function describe(error: Error): string {
  if (error instanceof ApiError)
    return ['ApiError', error.kind, error.status, ...matching(error.code, /^[a-z_]{1,40}$/)].join(' ');
  const [name = 'Error'] = matching(error.name, /^[A-Za-z]{0,40}(Error|Exception)$/);
  return [name, ...matching('code' in error && error.code, /^E(RR)?_[A-Z_]{1,60}$/)].join(' ');
}

/** The frames below the message. A message can hold lines that look like frames, so it must be found and cut off. */
function framesOf({ stack = '', message }: Error): string[] {
  const start = stack.indexOf(message);
  return start < 0
    ? []
    : stack
        .slice(start + message.length)
        .split('\n')
        .filter((line) => FRAME.test(line));
}

/**
 * All that may leave the phone of whatever was thrown: its type, its code and where it happened.
 * The message is dropped whole, since any library may quote a note, a name or an amount in it.
 */
export function scrub(thrown: unknown): Error {
  const isError = thrown instanceof Error;
  const safe = new Error(isError ? describe(thrown) : `Thrown ${typeof thrown}`);
  if (isError) safe.stack = [`Error: ${safe.message}`, ...framesOf(thrown)].join('\n');
  return safe;
}
