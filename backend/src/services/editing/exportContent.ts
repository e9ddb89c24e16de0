import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeGuide } from '@periyol/content/writeGuide';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { listEditions, type Edition } from '../editions';
import { exportPhotos } from './contentPhotos';
import { requireEditionGuide } from './publishing';

/** Writes an edition, by default the live one, as the files that the next app build bundles. */
export async function exportContent(db: Database, folder: string, number?: number): Promise<Edition> {
  const editions = await listEditions(db);
  const edition = number === undefined ? editions[0] : editions.find((listed) => listed.number === number);
  if (!edition) throw new ServiceError('not_found', `There is no edition ${number ?? 'yet'}.`);

  const guide = await requireEditionGuide(db, edition.number);
  await writeGuide(guide, folder);
  await exportPhotos(db, guide, folder);
  await writeFile(
    join(folder, 'edition.json'),
    `${JSON.stringify({ publishedAt: edition.publishedAt }, null, 2)}\n`,
  );
  return edition;
}
