import { findOutdated } from '@periyol/shared/rules/editing/outdatedTranslations';
import type { Offer } from '@periyol/shared/schemas/offer';
import type { Database } from '../../core/database';
import { editAlone, nextPosition, readRows, writeRows, type EditingContext } from './draftRows';

export async function listOffers(db: Database): Promise<Offer[]> {
  return (await readRows(db, 'offers')).map(({ entry }) => entry as Offer);
}

/** Adds or replaces them by id, all or none. */
export function saveOffers(context: EditingContext, offers: Offer[], editedBy: string): Promise<void> {
  return editAlone(context, async (alone) => {
    const rows = await readRows(alone.db, 'offers');
    const saved = new Map(rows.map((row) => [row.id, row]));
    const writes = offers.map((entry, index) => ({
      entry,
      position: nextPosition(rows) + index,
      outdated: findOutdated(saved.get(entry.id), entry),
    }));
    await writeRows(alone, 'offers', writes, editedBy);
  });
}
