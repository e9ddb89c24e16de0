import type { GuideChanges, Review } from '@periyol/shared/schemas/editing';
import type { CollectionName, Guide } from '@periyol/shared/schemas/guide';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { currentEdition, currentGuide, editionGuide, type Edition } from '../editions';
import { publishEdition } from '../publishEdition';
import { editAlone, readGuideRows, toCollections, type DraftRow, type EditingContext } from './draftRows';
import { fingerprintOf } from './fingerprint';
import { guideChanges, guideProblems, hasChanges } from './guideChanges';
import { NO_ENTRIES, type Collections } from './mergeGuides';
import { mergeIntoDrafts } from './mergeIntoDrafts';

interface Pending {
  live: Collections;
  next: Collections;
  rows: DraftRow[];
  fingerprint: string;
}

async function readPending(db: Database): Promise<Pending> {
  const rows = await readGuideRows(db);
  const revisions = rows.map(({ collection, id, revision }) => [collection, id, revision]);
  const fingerprint = fingerprintOf([(await currentEdition(db))?.number, revisions]);
  return { live: (await currentGuide(db)) ?? NO_ENTRIES, next: toCollections(rows), rows, fingerprint };
}

async function readAsReviewed(db: Database, fingerprint: string): Promise<Pending> {
  const pending = await readPending(db);
  if (pending.fingerprint === fingerprint) return pending;
  throw new ServiceError('conflict', 'Someone changed the guide just now. Look over the changes again.');
}

export async function requireEditionGuide(db: Database, number: number): Promise<Guide> {
  const guide = await editionGuide(db, number);
  if (!guide) throw new ServiceError('not_found', `There is no edition ${number}.`);
  return guide;
}

export async function reviewDrafts(db: Database): Promise<Review> {
  const { live, next, rows, fingerprint } = await readPending(db);
  const editors = new Map(rows.map((row) => [`${row.collection}/${row.id}`, row.editedBy]));
  const changes = guideChanges(live, next);
  for (const entry of changes.entries) entry.editedBy = editors.get(`${entry.collection}/${entry.id}`);
  return { fingerprint, changes, problems: guideProblems(next) };
}

export function publishDrafts(
  context: EditingContext,
  { fingerprint, note }: { fingerprint: string; note: string },
  publishedBy: string,
): Promise<Edition> {
  return editAlone(context, async (alone) => {
    const { live, next } = await readAsReviewed(alone.db, fingerprint);
    if (!hasChanges(live, next))
      throw new ServiceError('invalid_content', 'There is nothing new to publish.');
    return publishEdition(alone, { guide: next, publishedBy, note });
  });
}

/** Returns one entry to how it is published, which also undoes adding or removing it. */
export function discardChange(
  context: EditingContext,
  { collection, id, fingerprint }: { collection: CollectionName; id: string; fingerprint: string },
  editedBy: string,
): Promise<void> {
  return editAlone(context, async (alone) => {
    const { live, next } = await readAsReviewed(alone.db, fingerprint);
    const placeIn = (guide: Collections): number => guide[collection].findIndex((entry) => entry.id === id);
    const published = live[collection].filter((entry) => entry.id === id);
    const entries =
      placeIn(next) < 0
        ? next[collection].toSpliced(placeIn(live), 0, ...published)
        : next[collection].toSpliced(placeIn(next), 1, ...published);
    await mergeIntoDrafts(alone, next, { ...next, [collection]: entries }, editedBy);
  });
}

export async function editionChanges(db: Database, number: number): Promise<GuideChanges> {
  return guideChanges(
    (await editionGuide(db, number - 1)) ?? NO_ENTRIES,
    await requireEditionGuide(db, number),
  );
}

/** Publishes an earlier guide as a new edition. The drafts follow it, except for unpublished work. */
export function restoreEdition(
  context: EditingContext,
  { number, liveNumber }: { number: number; liveNumber: number },
  publishedBy: string,
): Promise<Edition> {
  return editAlone(context, async (alone) => {
    const guide = await requireEditionGuide(alone.db, number);
    if ((await currentEdition(alone.db))?.number !== liveNumber) {
      throw new ServiceError('conflict', 'Someone published just now. Look over the history again.');
    }
    await mergeIntoDrafts(alone, await requireEditionGuide(alone.db, liveNumber), guide, publishedBy);
    return publishEdition(alone, { guide, publishedBy, note: `Restored edition ${number}` });
  });
}
