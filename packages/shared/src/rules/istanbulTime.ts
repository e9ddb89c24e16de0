import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { REGION_ZONE, type PlainDate } from './plainDate';

// Shifted in UTC, because formatting through the phone's own zone is an hour out in that zone's summer-time gap.
function wallClock(instant: Date): string {
  return new Date(instant.getTime() + getTimezoneOffset(REGION_ZONE, instant)).toISOString();
}

export function istanbulDate(instant: Date): PlainDate {
  return wallClock(instant).slice(0, 10);
}

/** HH:mm on the 24-hour clock, as signs and timetables in Türkiye have it. */
export function istanbulTime(instant: Date): string {
  return wallClock(instant).slice(11, 16);
}

export function istanbulInstant(date: PlainDate, time: string): Date {
  return fromZonedTime(`${date}T${time}:00`, REGION_ZONE);
}
