/** A calendar day, `YYYY-MM-DD`. Days compare as text and never pass through a time zone. */
export type Day = string;

const DAY_MS = 86_400_000;

export function isDay(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  // February 30 parses, as a day in March.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** The day that it is at `instant` in an IANA time zone. */
export function dayInZone(instant: Date, timeZone: string): Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return format.format(instant).replace(/^(\d\d)\D+(\d\d)\D+(\d{4})$/, '$3-$1-$2');
}
