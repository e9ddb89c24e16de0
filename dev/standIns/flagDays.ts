import type { Posting } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulDate, istanbulInstant } from '@periyol/shared/rules/istanbulTime';
import { addDays, DAY_MS, MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { FlagColour, Sector } from '@periyol/shared/rules/balloons/sectors';
import { sunTimes } from '@periyol/shared/rules/sun';

export const FLAG_DAYS = {
  green: 'Green',
  red: 'Red',
  hold: 'Yellow, then green',
  revoked: 'Green, then revoked',
  mixed: 'Sectors differ',
  redTomorrow: 'Red for tomorrow',
} as const;

export type FlagDay = keyof typeof FLAG_DAYS;

type Board = Record<Sector, Posting>;

const STEP_MS = 5 * MINUTE_MS;

/** Invented postings, at the hours the authority usually keeps. */
function boardsOf(kind: FlagDay, date: PlainDate): Board[] {
  const fromSunrise = (minutes: number, day = date): Date =>
    new Date(Math.floor(sunTimes(day).sunrise.getTime() / STEP_MS) * STEP_MS + minutes * MINUTE_MS);
  const post = (flag: FlagColour, validFrom: Date, validUntil: Date, postedAt?: Date): Board => {
    const posting = {
      flag,
      postedAt: postedAt ?? new Date(validFrom.getTime() - 6 * MINUTE_MS),
      validFrom,
      validUntil,
    };
    return { A: posting, B: posting, C: posting };
  };
  const dusk = (day: PlainDate): Date =>
    new Date(Math.floor(sunTimes(day).sunset.getTime() / STEP_MS) * STEP_MS);

  const tomorrow = addDays(date, 1);
  const green = post('green', fromSunrise(-30), istanbulInstant(date, '10:00'));
  const yellow = post('yellow', fromSunrise(-30), fromSunrise(45));
  const red = post('red', fromSunrise(-30), dusk(date));
  const closingRed = post('red', istanbulInstant(date, '10:30'), dusk(date));
  return {
    green: [green, closingRed],
    red: [red],
    hold: [yellow, post('green', fromSunrise(45), istanbulInstant(date, '10:00')), closingRed],
    revoked: [green, post('red', fromSunrise(-10), dusk(date))],
    mixed: [{ A: red.A, B: green.B, C: green.C }, closingRed],
    redTomorrow: [
      green,
      closingRed,
      post('red', fromSunrise(-30, tomorrow), dusk(tomorrow), istanbulInstant(date, '12:10')),
    ],
  }[kind];
}

/** What was posted over the last fortnight and up to now, with today of the given kind. */
export function boardsUpTo(now: Date, kindOfToday: FlagDay): Board[] {
  const today = istanbulDate(now);
  const earlier = Array.from({ length: 14 }, (_, index) => addDays(today, index - 14)).flatMap((date) =>
    boardsOf([2, 3, 7].includes((Date.parse(date) / DAY_MS) % 11) ? 'red' : 'green', date),
  );
  return [...earlier, ...boardsOf(kindOfToday, today)].filter(({ A }) => A.postedAt <= now);
}
