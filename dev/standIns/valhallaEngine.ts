import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import type { Actor } from '@valhallajs/valhallajs';
import { repositoryPath } from '../expo';

/** Valhalla's default settings name these data files, which routing can do without. */
const UNUSED_DATA = [
  'admin',
  'landmarks',
  'tile_extract',
  'timezone',
  'traffic_extract',
  'transit_dir',
  'transit_feeds_dir',
];

const VALHALLA = repositoryPath('node_modules/.bin/valhalla');

async function run(program: string, ...options: string[]): Promise<string> {
  return (await promisify(execFile)(program, options)).stdout.trim();
}

/** The real routing engine, in this process. Its road graph is built once for each extract. */
export async function loadValhalla(extract: string): Promise<Actor> {
  const valhalla = await import('@valhallajs/valhallajs');
  const { size, mtimeMs } = await stat(extract);
  const folder = repositoryPath(`.cache/valhalla/${basename(extract)}`);
  const finished = join(folder, `built-${size}-${mtimeMs}.json`);

  if (!existsSync(finished)) {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    // The package's own getConfig() passes an option that its script no longer takes.
    const defaults = await run(
      VALHALLA,
      'build_config',
      '--logging-type',
      '',
      '--mjolnir-tile-dir',
      join(folder, 'graph'),
    );
    const config = JSON.parse(defaults) as { mjolnir: object };
    for (const key of UNUSED_DATA) Reflect.deleteProperty(config.mjolnir, key);
    const building = join(folder, 'building.json');
    await writeFile(building, JSON.stringify({ ...config, additional_data: {} }));
    // Run directly, because the package's launcher reports a crash as success.
    await run(join(await run(VALHALLA, 'print_bin_path'), 'valhalla_build_tiles'), '-c', building, extract);
    await rename(building, finished);
  }
  return valhalla.Actor.fromConfigFile(finished);
}
