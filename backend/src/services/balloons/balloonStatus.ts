import { decidingPosting, morningFlag, postingsFor } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import { OFFICIAL_FLAG_PAGE, SECTORS, type Flag } from '@periyol/shared/rules/balloons/sectors';
import type { BalloonStatus } from '@periyol/shared/schemas/balloons';
import type { Database } from '../../core/database';
import { lastRead } from '../providerReads';
import { postingsBetween } from './postings';

const HISTORY_DAYS = 14;

export async function balloonStatus(db: Database, date: PlainDate, now: Date): Promise<BalloonStatus[]> {
  // The read's time first: taken second, it could vouch for postings that the same read has just replaced.
  const checkedAt = (await lastRead(db, 'slotAuthority'))?.succeededAt ?? null;
  const stored = await postingsBetween(db, addDays(date, -HISTORY_DAYS), addDays(date, 1));
  const today = istanbulDate(now);
  const pastDates = Array.from({ length: HISTORY_DAYS }, (_, index) => addDays(date, index - HISTORY_DAYS));

  return SECTORS.map((sector) => {
    const postings = stored.filter((posting) => posting.sector === sector);
    const around = [-1, 0, 1].flatMap((days) => postingsFor(postings, addDays(date, days)));
    const flagOn = (day: PlainDate): Flag =>
      day === today
        ? morningFlag({ postings, checkedAt, now })
        : (decidingPosting(postings, day)?.flag ?? (day > today ? 'pending' : 'unknown'));

    return {
      date,
      sector,
      flag: flagOn(date),
      updatedAt: postings.at(-1)?.postedAt.toISOString() ?? null,
      checkedAt: checkedAt?.toISOString() ?? null,
      source: OFFICIAL_FLAG_PAGE,
      postings: around.map(({ flag, postedAt, validFrom, validUntil }) => ({
        flag,
        postedAt: postedAt.toISOString(),
        validFrom: validFrom.toISOString(),
        validUntil: validUntil.toISOString(),
      })),
      history: pastDates.map((day) => ({ date: day, flag: flagOn(day) })),
    };
  });
}
