import { isDeepStrictEqual } from 'node:util';
import { decidingPosting, morningEnd, type Posting } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import { SECTORS } from '@periyol/shared/rules/balloons/sectors';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../core/database';
import { announcements, type Announcement } from '../../models/push';
import { postingsBetween } from '../balloons/postings';

async function announceMorning(db: Database, morning: PlainDate, now: Date): Promise<void> {
  const postings = await postingsBetween(db, morning, morning);
  const colours: Announcement['colours'] = {};
  const inForce: Posting[] = [];
  for (const sector of SECTORS) {
    const ofSector = postings.filter((posting) => posting.sector === sector);
    const deciding = decidingPosting(ofSector, morning);
    if (deciding) colours[sector] = deciding.flag;
    if (deciding && deciding.validUntil > now) inForce.push(deciding);
  }
  if (inForce.length === 0) return;

  const ofMorning = eq(announcements.morning, morning);
  const [last] = await db
    .select()
    .from(announcements)
    .where(ofMorning)
    .orderBy(desc(announcements.id))
    .limit(1);
  if (isDeepStrictEqual(last?.colours, colours)) return;

  // Whoever has not had the earlier news by now must not get a green that has been revoked.
  await db.update(announcements).set({ isFinished: true }).where(ofMorning);
  await db.insert(announcements).values({
    morning,
    colours,
    validFrom: new Date(Math.max(...inForce.map(({ validFrom }) => validFrom.getTime()))),
    validUntil: new Date(Math.min(...inForce.map(({ validUntil }) => validUntil.getTime()))),
  });
}

/** News is the first posting that decides a morning still to come or under way, or a change of colour in it. */
export async function announceNews(db: Database, now: Date): Promise<void> {
  const today = istanbulDate(now);
  if (now < morningEnd(today)) await announceMorning(db, today, now);
  await announceMorning(db, addDays(today, 1), now);
}
