import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { listGuide } from '@periyol/shared/rules/guide/guideListing';
import { collectSearchNames } from '@periyol/shared/rules/guide/guideSearch';
import { LANGUAGES } from '@periyol/shared/rules/languages';
import { localizeGuide } from '@periyol/shared/rules/guide/localize';
import {
  pictureFileName,
  pictureKey,
  TEXT_FILES,
  type PackPartName,
} from '@periyol/shared/rules/guide/packLayout';
import type { Picture } from '@periyol/shared/schemas/basics';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { PackPart } from '@periyol/shared/schemas/pack';
import { renderCovers } from '@periyol/content/covers';
import { listTileFiles } from '@periyol/tiles/tileFolder';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { getBlob, putBlob } from '../blobs';
import { buildPart, PART_CONTENT_TYPE, type ArchiveFiles } from './archive';

/** The text in the forms that the app bundles, so that a phone neither checks nor reshapes it. */
async function textFiles(guide: Guide, pictures: Picture[]): Promise<ArchiveFiles> {
  const files: ArchiveFiles = new Map();
  const add = (name: string, value: unknown): unknown => files.set(name, Buffer.from(JSON.stringify(value)));
  add(TEXT_FILES.searchNames, collectSearchNames(guide));
  add(TEXT_FILES.pictureKeys, pictures.map(pictureKey));
  for (const language of LANGUAGES) {
    const local = localizeGuide(guide, language);
    add(TEXT_FILES.guide(language), local);
    add(TEXT_FILES.listing(language), listGuide(local));
    // Lets visitors' requests through.
    await setImmediate();
  }
  return files;
}

async function illustrationFiles(pictures: Picture[]): Promise<ArchiveFiles> {
  const ids = new Set(pictures.flatMap((picture) => (picture.kind === 'illustration' ? picture.id : [])));
  const files: ArchiveFiles = new Map();
  for (const [id, paths] of await renderCovers([...ids])) {
    for (const size of ['full', 'thumb'] as const) {
      files.set(pictureFileName({ kind: 'illustration', id }, size), await readFile(paths[size]));
    }
  }
  return files;
}

async function photoFiles(db: Database, pictures: Picture[]): Promise<ArchiveFiles> {
  const files: ArchiveFiles = new Map();
  for (const photo of pictures.filter((picture) => picture.kind === 'photo')) {
    const [full, thumb] = [await getBlob(db, photo.hash), await getBlob(db, photo.thumbHash)];
    if (!full || !thumb) {
      throw new ServiceError('invalid_content', `The photo by ${photo.author} is missing. Upload it again.`);
    }
    files.set(pictureFileName(photo, 'full'), full.bytes).set(pictureFileName(photo, 'thumb'), thumb.bytes);
  }
  return files;
}

async function storePart(
  db: Database,
  name: PackPartName,
  files: ArchiveFiles,
): Promise<PackPart | undefined> {
  if (files.size === 0) return undefined;
  const { part, archive } = buildPart(name, files);
  await putBlob(db, archive, PART_CONTENT_TYPE);
  return part;
}

export async function storeGuideParts(db: Database, guide: Guide): Promise<PackPart[]> {
  const pictures = Object.values(guide)
    .flat()
    .flatMap((entry) => ('picture' in entry ? entry.picture : []));
  const parts = [
    await storePart(db, 'text', await textFiles(guide, pictures)),
    await storePart(db, 'illustrations', await illustrationFiles(pictures)),
    await storePart(db, 'photos', await photoFiles(db, pictures)),
  ];
  return parts.filter((part) => part !== undefined);
}

export async function storeTilesPart(db: Database, folder: string): Promise<PackPart | undefined> {
  const files: ArchiveFiles = new Map();
  for (const path of await listTileFiles(folder)) files.set(path, await readFile(join(folder, path)));
  return storePart(db, 'tiles', files);
}
