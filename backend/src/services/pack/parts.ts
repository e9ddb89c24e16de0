import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '@periyol/shared/rules/languages';
import { localizeGuide } from '@periyol/shared/rules/localize';
import { guideFileName, pictureFileName, type PackPartName } from '@periyol/shared/rules/packLayout';
import type { Picture } from '@periyol/shared/schemas/basics';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { PackPart } from '@periyol/shared/schemas/pack';
import { renderCovers } from '@periyol/content/covers';
import { listTileFiles } from '@periyol/tiles/tileFolder';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { getBlob, putBlob } from '../blobs';
import { describePart, PART_CONTENT_TYPE, zipFiles, type ArchiveFiles } from './archive';

function textFiles(guide: Guide): ArchiveFiles {
  return new Map(
    LANGUAGES.map((language) => [
      guideFileName(language),
      Buffer.from(JSON.stringify(localizeGuide(guide, language))),
    ]),
  );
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
  const archive = zipFiles(files);
  await putBlob(db, archive, PART_CONTENT_TYPE);
  return describePart(name, archive);
}

export async function storeGuideParts(db: Database, guide: Guide): Promise<PackPart[]> {
  const pictures = Object.values(guide)
    .flat()
    .flatMap((entry) => ('picture' in entry ? entry.picture : []));
  const parts = [
    await storePart(db, 'text', textFiles(guide)),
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
