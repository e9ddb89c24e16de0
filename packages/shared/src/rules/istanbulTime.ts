import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { memoize } from './memoize';
import { HOUR_MS, REGION_ZONE, type PlainDate } from './plainDate';

// Each lookup formats a date several times, which on a phone is a native call, and one screen makes hundreds.
const offsetInHour = memoize((hour: number) => getTimezoneOffset(REGION_ZONE, new Date(hour * HOUR_MS)));
const instantOf = memoize((wallTime: string) => fromZonedTime(wallTime, REGION_ZONE).getTime());

// Shifted in UTC, because formatting through the phone's own zone is an hour out in that zone's summer-time gap.
function wallClock(instant: Date): string {
  const ms = instant.getTime();
  return new Date(ms + offsetInHour(Math.floor(ms / HOUR_MS))).toISOString();
}

export function istanbulDate(instant: Date): PlainDate {
  return wallClock(instant).slice(0, 10);
}

/** HH:mm on the 24-hour clock, as signs and timetables in Türkiye have it. */
export function istanbulTime(instant: Date): string {
  return wallClock(instant).slice(11, 16);
}

export function istanbulInstant(date: PlainDate, time: string): Date {
  return new Date(instantOf(`${date}T${time}:00`));
}
