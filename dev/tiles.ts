import { createHash } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { guideTileJob } from '@periyol/backend/services/guideTileJob';
import type { TileJob } from '@periyol/tiles/buildTiles';
import { buildWithProgress } from '@periyol/tiles/buildWithProgress';
import { MapnikMissingError } from '@periyol/tiles/mapnik';
import { listTileFiles } from '@periyol/tiles/tileFolder';

const STYLE_FOLDER = fileURLToPath(new URL('../packages/tiles/src/style', import.meta.url));

async function fingerprint(job: TileJob): Promise<string> {
  const styleFiles = (await readdir(STYLE_FOLDER)).map((name) => path.join(STYLE_FOLDER, name));
  // An extract may be a gigabyte, so its size and date stand for it. The builder reports a missing one.
  const extract = job.extract === undefined ? null : await stat(job.extract).catch(() => null);
  const hash = createHash('sha256').update(JSON.stringify([job, extract?.size, extract?.mtimeMs]));
  for (const file of [...styleFiles, ...job.pathFiles]) hash.update(await readFile(file));
  return hash.digest('hex');
}

/** Draws the tiles unless nothing has changed since last time. Null where there are none and Mapnik is missing. */
export async function prepareTiles({
  extract,
  folder,
}: Pick<TileJob, 'extract' | 'folder'>): Promise<string | null> {
  const job = await guideTileJob({ extract, pathFiles: [], folder });
  const [wanted, stampFile] = [await fingerprint(job), `${path.resolve(folder)}.stamp`];
  const hasTiles = (await listTileFiles(folder)).length > 0;
  if (hasTiles && wanted === (await readFile(stampFile, 'utf8').catch(() => ''))) return folder;
  try {
    await buildWithProgress(job);
  } catch (error) {
    if (!(error instanceof MapnikMissingError)) throw error;
    console.warn(error.message);
    return hasTiles ? folder : null;
  }
  await writeFile(stampFile, wanted);
  return folder;
}
