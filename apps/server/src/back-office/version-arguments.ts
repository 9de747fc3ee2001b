import { isDay } from '@bank/contract/days';
import { tidy } from '@bank/contract/text';
import { isOsVersion, isVersion } from '@bank/contract/versions';
import { InvalidArgumentError } from 'commander';

const MAX_MESSAGE_LENGTH = 500;
const INSTANT =
  /^(\d{4}-\d\d-\d\d)([T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)? ?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)?)?$/;

const accepting = (isSound: (text: string) => boolean, advice: string) => (typed: string) => {
  const text = tidy(typed);
  if (isSound(text)) return text;
  throw new InvalidArgumentError(`${advice}.`);
};

/** An empty text passes too, and clears the setting. */
const orEmpty = (isSound: (text: string) => boolean, advice: string) =>
  accepting((text) => text === '' || isSound(text), `${advice}, or "" to clear it`);

export const versionArgument = (typed: string): string =>
  accepting(isVersion, 'Give three numbers, as in 3.37.0 or 3.37.0-rc.1')(typed.replace(/^\s*v/i, ''));

export const instantArgument = (typed: string): string =>
  accepting(
    (text) => text.startsWith('2') && isDay(INSTANT.exec(text)?.[1] ?? ''),
    'Give a real day or time, as in 2027-03-31, "2027-03-31 09:00" or 2027-03-31T13:00Z',
  )(typed.toUpperCase());

export const messageArgument = orEmpty(
  (text) => [...text].length <= MAX_MESSAGE_LENGTH,
  `Give at most ${MAX_MESSAGE_LENGTH} characters`,
);

export const osVersionArgument = orEmpty(isOsVersion, 'Give a version such as 16.4 or 10');

export const httpsArgument = orEmpty(
  (text) => /^https:\/\/[^/\s]\S*$/.test(text) && URL.canParse(text),
  'Give an https:// address',
);

export const phoneArgument = orEmpty(
  (text) => /^\+?[ ().-]*(\d[ ().-]*){3,15}$/.test(text),
  'Give a number in digits, such as (800) 555-0142',
);
