/** A calendar day as YYYY-MM-DD. It has no zone, so it reads the same on every phone. */
export type PlainDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const REGION_ZONE = 'Europe/Istanbul';
export const WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** True once a fact's check is more than twelve months old. */
export function mayBeOutdated(verifiedAt: PlainDate, today: PlainDate): boolean {
  const anniversary = `${Number(verifiedAt.slice(0, 4)) + 1}${verifiedAt.slice(4)}`;
  return today > anniversary;
}
