import type { Context } from '@periyol/backend/core/context';
import { importContent } from '@periyol/backend/services/editing/importContent';
import { saveOffers } from '@periyol/backend/services/editing/offers';
import { addEditor, listEditors } from '@periyol/backend/services/editors/accounts';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { sampleOffers } from './sampleOffers';
import { TEST_EDITOR } from './testEditor';

/** Publishes what is new in content/. A database with no editor also gets the test login and sample offers. */
export async function seedDatabase(context: Context): Promise<void> {
  // The login goes in before any edition, since it is what marks a database as made for development.
  if ((await listEditors(context.db)).length === 0) {
    await saveOffers(context, sampleOffers(istanbulDate(context.clock.now())), TEST_EDITOR.name);
    await addEditor(context.db, TEST_EDITOR);
  }
  await importContent(context);
}
