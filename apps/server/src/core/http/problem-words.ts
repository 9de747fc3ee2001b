import type { z } from 'zod';

const UNITS: Record<string, string> = { string: 'character', array: 'item' };
const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

function bound(side: 'most' | 'least', origin: string, limit: number | bigint) {
  const words = `at ${side} ${limit.toLocaleString('en-US')}`;
  return origin in UNITS
    ? `must have ${words} ${UNITS[origin]}${limit === 1 ? '' : 's'}`
    : `must be ${words}`;
}

/** Ends a sentence that starts with a field's name, where its schema gives no words of its own. */
export const problemWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'is required';
  if (issue.code === 'too_big') return bound('most', issue.origin, issue.maximum);
  if (issue.code === 'too_small') return bound('least', issue.origin, issue.minimum);
  if (issue.code === 'invalid_value') return `must be one of: ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_type' && issue.expected in KINDS) return `must be ${KINDS[issue.expected]}`;
  if (issue.code === 'unrecognized_keys') return `has no field named ${issue.keys[0]?.slice(0, 60)}`;
  return 'is not valid';
};
