import { istanbulDate, istanbulInstant } from '../istanbulTime';
import { DAY_MS, HOUR_MS, addDays, type PlainDate } from '../plainDate';
import type { Flag, FlagColour } from './sectors';
import { sunTimes } from '../sun';

/** One statement by the authority about one sector. */
export interface Posting {
  flag: FlagColour;
  postedAt: Date;
  validFrom: Date;
  validUntil: Date;
}

export interface SectorRecord {
  postings: readonly Posting[];
  /** When the authority's page was last read successfully. */
  checkedAt: Date | null;
  now: Date;
}

export function morningEnd(date: PlainDate): Date {
  return istanbulInstant(date, '11:00');
}

export function isBeforeFive(now: Date): boolean {
  return now < istanbulInstant(istanbulDate(now), '05:00');
}

/** Today until its morning period ends, then tomorrow. */
export function comingMorning(now: Date): PlainDate {
  const today = istanbulDate(now);
  return now < morningEnd(today) ? today : addDays(today, 1);
}

/** The postings whose window opens on a date, oldest first. Those with one posting time keep their order. */
export function postingsFor<T extends Posting>(postings: readonly T[], date: PlainDate): T[] {
  return postings
    .filter(({ validFrom }) => istanbulDate(validFrom) === date)
    .sort((a, b) => a.postedAt.getTime() - b.postedAt.getTime());
}

/** The newest posting that says whether balloons may fly on a morning. The red that routinely closes a day does not. */
export function decidingPosting(postings: readonly Posting[], date: PlainDate): Posting | undefined {
  const dawnEnd = sunTimes(date).sunrise.getTime() + HOUR_MS;
  let deciding: Posting | undefined;
  let green: Posting | undefined;
  let wasHeld = false;

  for (const posting of postingsFor(postings, date)) {
    if (posting.flag === 'green') {
      if (posting.validFrom >= morningEnd(date)) continue;
      green = posting;
      wasHeld = false;
    } else {
      const cutsIntoGreen = green !== undefined && posting.validFrom < green.validUntil;
      const closesTheDay = green !== undefined && posting.flag === 'red';
      const opensAtDawn = posting.validFrom.getTime() <= dawnEnd;
      if (!wasHeld && !cutsIntoGreen && (closesTheDay || !opensAtDawn)) continue;
      wasHeld ||= posting.flag === 'yellow';
    }
    deciding = posting;
  }
  return deciding;
}

/** Either side of now, so that a phone whose clock is far behind does not take a read for a fresh one. */
export function wasReadWithin(limitMs: number, { checkedAt, now }: SectorRecord): boolean {
  return !!checkedAt && Math.abs(now.getTime() - checkedAt.getTime()) <= limitMs;
}

export function morningFlag(record: SectorRecord): Flag {
  const { postings, now } = record;
  if (!postings.some(({ postedAt }) => now.getTime() - postedAt.getTime() <= DAY_MS)) return 'unknown';
  if (isBeforeFive(now)) return 'pending';

  const today = istanbulDate(now);
  const deciding = decidingPosting(postings, today);
  if (deciding) return deciding.flag;

  const isAwaited = now < morningEnd(today) && postingsFor(postings, today).length === 0;
  return isAwaited && wasReadWithin(HOUR_MS, record) ? 'pending' : 'unknown';
}
