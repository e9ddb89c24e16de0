import { join } from 'node:path';
import { CONTENT_FOLDER } from '@periyol/content/files';
import { readGuide } from '@periyol/content/readGuide';
import type { TileJob } from '@periyol/tiles/buildTiles';
import { guideMap } from '@periyol/tiles/guideMap';

const VALLEY_PATHS = join(CONTENT_FOLDER, 'guide/valley-paths.geojson');

/** Adds the towns, places, trails and valley paths of content/ to an operator's map sources. */
export async function guideTileJob(job: Pick<TileJob, 'extract' | 'pathFiles' | 'folder'>): Promise<TileJob> {
  return { ...job, ...guideMap(await readGuide()), pathFiles: [VALLEY_PATHS, ...job.pathFiles] };
}
