import type { Point } from '../geo';
import { istanbulDate } from '../istanbulTime';
import { MINUTE_MS } from '../plainDate';
import { sunTimes } from '../sun';

/** Whole minutes until sunset at a point in the region, and zero while the sun is down. */
export function daylightMinutesLeft(now: Date, point?: Point): number {
  const { sunrise, sunset } = sunTimes(istanbulDate(now), point);
  return now < sunrise || now > sunset ? 0 : Math.floor((sunset.getTime() - now.getTime()) / MINUTE_MS);
}
