import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { getBlob, putBlob } from '../blobs';

function photoFiles(guide: Guide, folder: string): { hash: string; path: string }[] {
  return Object.values(guide)
    .flat()
    .flatMap((entry) =>
      'picture' in entry && entry.picture.kind === 'photo'
        ? [entry.picture.hash, entry.picture.thumbHash]
        : [],
    )
    .map((hash) => ({ hash, path: join(folder, 'photos', `${hash}.webp`) }));
}

export async function exportPhotos(db: Database, guide: Guide, folder: string): Promise<void> {
  for (const { hash, path } of photoFiles(guide, folder)) {
    const photo = await getBlob(db, hash);
    if (!photo) throw new ServiceError('not_found', `The photo ${hash} is not in the database.`);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, photo.bytes);
  }
}

export async function importPhotos(db: Database, guide: Guide, folder: string): Promise<void> {
  for (const { path } of photoFiles(guide, folder)) await putBlob(db, await readFile(path), 'image/webp');
}
