import { istanbulDate, istanbulInstant } from '../istanbulTime';
import { addDays, type PlainDate } from '../plainDate';

const EVENINGS_AHEAD = 14;

/** Instants, because a phone's daily trigger follows the phone's zone and not Cappadocia's. */
export function comingEvenings(now: Date): { at: Date; morning: PlainDate }[] {
  const today = istanbulDate(now);
  return Array.from({ length: EVENINGS_AHEAD }, (_, day) => ({
    at: istanbulInstant(addDays(today, day), '20:00'),
    morning: addDays(today, day + 1),
  })).filter(({ at }) => at > now);
}
