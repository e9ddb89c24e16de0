import { getTimes } from 'suncalc';
import { GOREME, type Point } from './geo';
import { istanbulInstant } from './istanbulTime';
import type { PlainDate } from './plainDate';

/** For a level horizon: a valley floor loses the sun earlier. */
export function sunTimes(date: PlainDate, { lat, lon }: Point = GOREME): { sunrise: Date; sunset: Date } {
  const { sunrise, sunset } = getTimes(istanbulInstant(date, '12:00'), lat, lon);
  if (!sunrise || !sunset)
    throw new RangeError(`The sun does not rise and set at latitude ${lat} on ${date}.`);
  return { sunrise, sunset };
}
