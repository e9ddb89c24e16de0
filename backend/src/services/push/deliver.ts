import { setTimeout as pause } from 'node:timers/promises';
import { BALLOON_ALERT_CHANNEL } from '@periyol/shared/rules/balloons/sectors';
import { and, eq, gt, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { withLock, type Database } from '../../core/database';
import { announcements, pushSubscriptions, type Announcement } from '../../models/push';
import { isDeadToken, type ExpoPush, type PushMessage } from '../providers/expoPush';
import { pushText } from './pushText';

/** At most 500 a second, where Expo allows 600. */
const BATCH_SIZE = 100;
const BATCH_GAP_MS = 200;

export async function undeliveredNews(db: Database, now: Date): Promise<Announcement | undefined> {
  const [news] = await db
    .select()
    .from(announcements)
    .where(and(not(announcements.isFinished), gt(announcements.validUntil, now)))
    .orderBy(announcements.id)
    .limit(1);
  return news;
}

async function keepTickets(
  { db, clock, log }: Context,
  tickets: Awaited<ReturnType<ExpoPush['send']>>,
): Promise<void> {
  const ticketIds: Record<string, string> = {};
  const deadTokens: string[] = [];
  const refusals = new Set<string>();
  for (const [token, ticket] of tickets) {
    if (ticket?.status === 'ok') ticketIds[token] = ticket.id;
    else if (isDeadToken(ticket)) deadTokens.push(token);
    else refusals.add(ticket?.details?.error ?? 'unknown');
  }
  if (refusals.size > 0) log.warn({ refusals: [...refusals] }, 'Expo refused some pushes');

  const { token } = pushSubscriptions;
  await db.delete(pushSubscriptions).where(inArray(token, deadTokens));
  await db
    .update(pushSubscriptions)
    .set({ ticketId: sql`${JSON.stringify(ticketIds)}::jsonb ->> ${token}`, ticketAt: clock.now() })
    .where(inArray(token, Object.keys(ticketIds)));
}

/** False when nothing is left to send. */
async function sendNextBatch(context: Context, expoPush: ExpoPush): Promise<boolean> {
  const { db } = context;
  const now = context.clock.now();
  const news = await undeliveredNews(db, now);
  if (!news) return false;

  const batch = await db
    .select()
    .from(pushSubscriptions)
    .where(gt(pushSubscriptions.id, news.sentUpToId))
    .orderBy(pushSubscriptions.id)
    .limit(BATCH_SIZE);
  const languages = [...new Set(batch.map(({ lang }) => lang))];
  const texts = new Map(languages.map((lang) => [lang, pushText(news, lang)]));
  const messages = batch.map(({ token, lang }): PushMessage => ({
    to: token,
    ...texts.get(lang),
    ttl: Math.ceil((news.validUntil.getTime() - now.getTime()) / 1000),
    priority: 'high',
    sound: 'default',
    channelId: BALLOON_ALERT_CHANNEL,
  }));

  const last = batch.at(-1);
  if (last) {
    const [tickets] = await Promise.all([expoPush.send(messages), pause(BATCH_GAP_MS)]);
    await keepTickets(context, tickets);
  }
  await db
    .update(announcements)
    .set(last ? { sentUpToId: last.id } : { isFinished: true })
    .where(eq(announcements.id, news.id));
  return true;
}

/**
 * Each batch is one transaction under one lock, so one batch is in flight across all copies. If its copy dies,
 * PostgreSQL rolls it back and frees the lock, and the next copy starts again at that batch.
 */
export async function deliverNews(context: Context): Promise<void> {
  const { expoPush } = context.providers;
  if (!expoPush) return;
  let hasMore = true;
  while (hasMore) {
    hasMore = await withLock(context.db, 'push delivery', async (db) => {
      // A copy that is cut off without closing its connection must not hold the lock for good.
      await db.execute(sql`set local idle_in_transaction_session_timeout = '45s'`);
      return sendNextBatch({ ...context, db }, expoPush);
    });
  }
}
