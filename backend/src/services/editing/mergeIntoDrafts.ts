import { isDeepStrictEqual } from 'node:util';
import { findOutdated } from '@periyol/shared/rules/editing/outdatedTranslations';
import { COLLECTION_NAMES } from '@periyol/shared/schemas/guide';
import {
  deleteRow,
  orderRows,
  readGuideRows,
  toCollections,
  writeRows,
  type EditingContext,
} from './draftRows';
import { byId, mergeGuides, type Collections } from './mergeGuides';

/** Applies to the drafts what changed from `base` to `incoming`, and names the editors' changes that won. */
export async function mergeIntoDrafts(
  alone: EditingContext,
  base: Collections,
  incoming: Collections,
  editedBy: string,
): Promise<string[]> {
  const rows = await readGuideRows(alone.db);
  const { merged, kept } = mergeGuides(base, toCollections(rows), incoming);

  for (const collection of COLLECTION_NAMES) {
    const saved = new Map(rows.filter((row) => row.collection === collection).map((row) => [row.id, row]));
    const [wanted, sources] = [byId(merged[collection]), byId(incoming[collection])];
    const writes = merged[collection].flatMap((entry, position) => {
      const row = saved.get(entry.id);
      if (isDeepStrictEqual(row?.entry, entry)) return [];
      // An incoming translation was written for the incoming English, which an editor may have replaced.
      const origins = { entry: [row?.entry, sources.get(entry.id)], outdated: row?.outdated ?? [] };
      return [{ entry, position, outdated: findOutdated(origins, entry) }];
    });
    await writeRows(alone, collection, writes, editedBy);
    for (const id of saved.keys()) if (!wanted.has(id)) await deleteRow(alone.db, collection, id);
    await orderRows(alone.db, collection, [...wanted.keys()]);
  }
  return kept;
}
