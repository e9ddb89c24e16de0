import { wordForEditor } from '@periyol/shared/rules/editing/editorWording';
import { entryTitle } from '@periyol/shared/rules/editing/entryTitle';
import { isRecord } from '@periyol/shared/rules/editing/fieldChanges';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { findOutdated } from '@periyol/shared/rules/editing/outdatedTranslations';
import {
  entrySchemaOf,
  type Draft,
  type DraftSave,
  type EditableCollection,
  type Entry,
} from '@periyol/shared/schemas/editing';
import * as z from 'zod/mini';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { checkIllustration } from '../illustrations';
import {
  deleteRow,
  editAlone,
  nextPosition,
  orderRows,
  readGuideRows,
  readRow,
  readRows,
  toCollections,
  writeRows,
  type DraftRow,
  type EditingContext,
} from './draftRows';
import { guideProblems } from './guideChanges';

function parseEntry(collection: EditableCollection, candidate: Entry): Entry {
  const { data, error } = entrySchemaOf(collection)
    .check(z.superRefine(checkIllustration))
    .safeParse(candidate, { error: wordForEditor });
  if (!error) return data as Entry;
  const details = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new ServiceError('invalid_content', 'Some fields are not valid, so nothing was saved.', { details });
}

function checkRevision(
  saved: Pick<DraftRow, 'entry' | 'revision' | 'editedBy'> | undefined,
  revision: string | null,
): void {
  if ((saved?.revision ?? null) === revision) return;
  if (!saved) throw new ServiceError('not_found', 'Someone removed this entry while you were editing it.');
  if (revision === null) {
    throw new ServiceError(
      'invalid_content',
      `The id "${saved.entry.id}" belongs to ${entryTitle(saved.entry)}. Enter another.`,
    );
  }
  throw new ServiceError('conflict', `${saved.editedBy} saved this entry while you had it open.`);
}

function checkDatesOf(value: unknown): string[] {
  if (!isRecord(value)) return [];
  const own = [value.verifiedAt, value.checkedAt, value.updatedAt].filter((date) => typeof date === 'string');
  return [...own, ...Object.values(value).flatMap(checkDatesOf)];
}

export async function readDraft(db: Database, collection: EditableCollection, id: string): Promise<Draft> {
  const row = await readRow(db, collection, id);
  if (!row) throw new ServiceError('not_found', 'There is no such entry. It may have been removed.');
  const { entry, revision, outdated, editedBy, editedAt } = row;
  return { entry, revision, outdated, editedBy, editedAt: editedAt.toISOString() };
}

export function saveDraft(
  context: EditingContext,
  collection: EditableCollection,
  save: DraftSave,
  editedBy: string,
): Promise<Draft> {
  return editAlone(context, async (alone) => {
    const entry = parseEntry(collection, save.entry);
    const saved = await readRow(alone.db, collection, entry.id);
    checkRevision(saved, save.revision);

    const [today, earlierDates] = [istanbulDate(alone.clock.now()), checkDatesOf(saved?.entry)];
    const future = checkDatesOf(entry).find((date) => date > today && !earlierDates.includes(date));
    if (future)
      throw new ServiceError('invalid_content', `A check cannot be dated ${future}, which is in the future.`);

    const position = saved?.position ?? nextPosition(await readRows(alone.db, collection));
    await writeRows(
      alone,
      collection,
      [{ entry, position, outdated: findOutdated(saved, entry, save.stillRight) }],
      editedBy,
    );
    return readDraft(alone.db, collection, entry.id);
  });
}

export function removeDraft(
  context: EditingContext,
  collection: EditableCollection,
  id: string,
  revision: string,
): Promise<void> {
  return editAlone(context, async ({ db }) => {
    checkRevision(await readDraft(db, collection, id), revision);
    const rows = await readGuideRows(db);
    const known = new Set(guideProblems(toCollections(rows)).map((problem) => JSON.stringify(problem)));
    const remaining = rows.filter((row) => row.collection !== collection || row.id !== id);
    const caused = guideProblems(toCollections(remaining)).filter(
      (problem) => !known.has(JSON.stringify(problem)),
    );
    if (caused.length > 0) {
      const titles = [...new Set(caused.map(({ title }) => title))].join(', ');
      throw new ServiceError('invalid_content', `It is still needed by: ${titles}. Change those first.`);
    }
    await deleteRow(db, collection, id);
  });
}

export function moveDraftFirst(
  context: EditingContext,
  collection: EditableCollection,
  id: string,
): Promise<void> {
  return editAlone(context, async ({ db }) => {
    await readDraft(db, collection, id);
    const ids = (await readRows(db, collection)).map((row) => row.id);
    await orderRows(db, collection, [...new Set([id, ...ids])]);
  });
}
