import { dayInZone } from '@bank/contract/days';
import { DECIMAL_PATTERN } from '@bank/contract/money';
import { DEFAULT_MONEY_LIMITS, LIMIT_NAMES, type MoneyLimits } from '@bank/contract/money-rules';
import { isOsVersion, isVersion } from '@bank/contract/versions';
import type { AppConfig } from '@bank/contract/wire/update-gate';

/** What the phone keeps of `GET /config`. */
export interface Policy extends Omit<AppConfig, 'now' | 'bankName'> {
  /** How far the bank's clock was ahead of the phone's. It dates notices and forms, and never blocks. */
  clockOffsetMs: number;
  limits: MoneyLimits;
}

/** What holds until the bank has answered once. */
export const OPEN_POLICY: Policy = {
  minVersion: '0.0.0',
  latestVersion: null,
  upcoming: null,
  message: null,
  storeUrl: null,
  minOsVersion: null,
  supportPhone: null,
  supportUrl: null,
  timeZone: 'America/New_York',
  limits: DEFAULT_MONEY_LIMITS,
  clockOffsetMs: 0,
};

type Check<Value> = (value: unknown) => value is Value;

const fieldsOf = (value: unknown): Record<string, unknown> => (typeof value === 'object' ? { ...value } : {});

const isText = (value: unknown): value is string => typeof value === 'string' && value.trim() !== '';

const isHttpsUrl = (value: unknown): value is string => isText(value) && /^https:\/\/[^/\s]\S*$/.test(value);

const isInstant = (value: unknown): value is string =>
  isText(value) && /^2\d{3}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value));

function isUpcoming(value: unknown): value is Policy['upcoming'] {
  const { minVersion, from } = fieldsOf(value);
  return isVersion(minVersion) && isInstant(from);
}

const isAmount = (value: unknown) => isText(value) && DECIMAL_PATTERN.test(value);

const areLimits = (value: unknown): value is MoneyLimits =>
  LIMIT_NAMES.every((name) => isAmount(fieldsOf(value)[name]));

function isTimeZone(value: unknown): value is string {
  try {
    return isText(value) && dayInZone(new Date(0), value) !== '';
  } catch {
    return false;
  }
}

/**
 * The policy after an answer, or undefined for one without a sound minimum.
 * Any other malformed field keeps its last good value, so that it cannot hold back a new minimum.
 */
export function readPolicy(answer: unknown, last: Policy, phoneNow: number): Policy | undefined {
  const fields = fieldsOf(answer);
  if (!isVersion(fields.minVersion)) return undefined;
  const optional = <Name extends keyof Policy>(name: Name, isSound: Check<Policy[Name]>) => {
    const value = fields[name];
    return value === null ? null : isSound(value) ? value : last[name];
  };
  return {
    minVersion: fields.minVersion,
    latestVersion: optional('latestVersion', isVersion),
    upcoming: optional('upcoming', isUpcoming),
    message: optional('message', isText),
    storeUrl: optional('storeUrl', isHttpsUrl),
    minOsVersion: optional('minOsVersion', isOsVersion),
    supportPhone: optional('supportPhone', isText),
    supportUrl: optional('supportUrl', isHttpsUrl),
    timeZone: isTimeZone(fields.timeZone) ? fields.timeZone : last.timeZone,
    limits: areLimits(fields.limits) ? fields.limits : last.limits,
    clockOffsetMs: isInstant(fields.now) ? Date.parse(fields.now) - phoneNow : last.clockOffsetMs,
  };
}

/** A saved policy gets the same checks as an answer. */
export function readSavedPolicy(saved: unknown): Policy | undefined {
  const { clockOffsetMs } = fieldsOf(saved);
  return readPolicy(saved, { ...OPEN_POLICY, clockOffsetMs: Number(clockOffsetMs) || 0 }, 0);
}
