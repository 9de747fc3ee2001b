const MAX_VERSION_LENGTH = 64;

// Nine digits keep every number exact, here and in the database.
const NUMBER = '(0|[1-9][0-9]{0,8})';
const IDENTIFIER = `(${NUMBER}|[0-9]*[A-Za-z-][0-9A-Za-z-]*)`;
const BUILD = '[0-9A-Za-z-]+';
const VERSION = new RegExp(
  `^${NUMBER}(\\.${NUMBER}){2}(-${IDENTIFIER}(\\.${IDENTIFIER})*)?(\\+${BUILD}(\\.${BUILD})*)?$`,
);

/** Strict semver: `3.37.0`, `3.37.0-rc.1`, `3.37.0+412`. SQL twin: the `semver` domain. */
export const isVersion = (value: unknown): value is string =>
  typeof value === 'string' && value.length <= MAX_VERSION_LENGTH && VERSION.test(value);

/** As the phone's settings show it: iOS `16.4`, Android `10`. */
export const isOsVersion = (value: unknown): value is string =>
  typeof value === 'string' && /^[0-9]{1,3}(\.[0-9]{1,3}){0,2}$/.test(value);

const padded = (digits: string) => digits.padStart(9, '0');

/**
 * Text that sorts as semver does: numbers before words, and a release after its pre-releases.
 * compare-versions is not used for this, since it takes `rc` and `rc.0` as equal. SQL twin: `version_key`.
 */
function versionKey(version: string): string {
  const [, release = '', preRelease] = /^([^-+]*)(?:-([^+]*))?/.exec(version) ?? [];
  const identifiers = preRelease
    ?.split('.')
    .map((part) => (/^\d+$/.test(part) ? `#${padded(part)}` : `$${part}`));
  return release.split('.').map(padded).join('') + (identifiers?.join(' ') ?? '~');
}

/** Both must pass `isVersion`. A build suffix makes no difference. */
export const isOlder = (version: string, other: string): boolean => versionKey(version) < versionKey(other);

/** The verdict that the app, the server and the back office share. A version that cannot be read is let in. */
export const isBelowMinimum = (version: unknown, minimum: string): boolean =>
  isVersion(version) && isOlder(version, minimum);
