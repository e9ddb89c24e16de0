import { CONTENT_FOLDER } from '@periyol/content/files';
import { readGuide } from '@periyol/content/readGuide';
import { importedContent } from '../../models/drafts';
import { currentGuide, type Edition } from '../editions';
import { publishEdition } from '../publishEdition';
import { importPhotos } from './contentPhotos';
import { editAlone, type EditingContext } from './draftRows';
import { hasChanges } from './guideChanges';
import { mergeGuides, NO_ENTRIES } from './mergeGuides';
import { mergeIntoDrafts } from './mergeIntoDrafts';

const AUTHOR = 'Content import';

interface ImportOutcome {
  /** Undefined when the live guide had it all already. */
  edition: Edition | undefined;
  /** Fields that both the files and an editor changed. The editor's version stands. */
  kept: string[];
}

/**
 * Applies what changed in the files since the last import, once to the drafts and once to the live guide.
 * So it neither overwrites editors' work nor publishes the part of it that is unfinished.
 */
export async function importContent(
  context: EditingContext,
  folder = CONTENT_FOLDER,
): Promise<ImportOutcome> {
  const files = await readGuide(folder);
  return editAlone(context, async (alone) => {
    await importPhotos(alone.db, files, folder);
    const [lastImport] = await alone.db.delete(importedContent).returning();
    await alone.db.insert(importedContent).values({ guide: files });
    const base = lastImport?.guide ?? NO_ENTRIES;
    const kept = await mergeIntoDrafts(alone, base, files, AUTHOR);

    const live = (await currentGuide(alone.db)) ?? NO_ENTRIES;
    const guide = mergeGuides(base, live, files).merged;
    if (!hasChanges(live, guide)) return { edition: undefined, kept };
    const note = lastImport ? 'Updated from the content files' : 'The first edition';
    return { edition: await publishEdition(alone, { guide, publishedBy: AUTHOR, note }), kept };
  });
}
