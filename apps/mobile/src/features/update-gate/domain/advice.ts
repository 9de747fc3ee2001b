import { dayInZone, type Day } from '@bank/contract/days';
import { isBelowMinimum, isOlder } from '@bank/contract/versions';
import type { Policy } from './policy';

const WARNING_DAYS = 14;
const DAY_MS = 86_400_000;

export type Advice =
  { kind: 'retiring'; version: string; day: Day; daysLeft: number } | { kind: 'optional'; version: string };

interface Situation {
  installed: string;
  today: Day;
  dismissed: string | undefined;
}

/** What to tell someone whose version still works. A retirement comes before an optional update. */
export function adviceFor(
  { upcoming, latestVersion, timeZone }: Policy,
  { installed, today, dismissed }: Situation,
): Advice | undefined {
  if (upcoming && isBelowMinimum(installed, upcoming.minVersion)) {
    const day = dayInZone(new Date(upcoming.from), timeZone);
    const daysLeft = (Date.parse(day) - Date.parse(today)) / DAY_MS;
    if (daysLeft <= WARNING_DAYS) return { kind: 'retiring', version: upcoming.minVersion, day, daysLeft };
  }
  if (!latestVersion || !isBelowMinimum(installed, latestVersion)) return undefined;
  return dismissed && !isOlder(dismissed, latestVersion)
    ? undefined
    : { kind: 'optional', version: latestVersion };
}
