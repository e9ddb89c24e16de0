import { exec } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SITE = fileURLToPath(new URL('../backoffice/', import.meta.url));
const STAMP = join(SITE, '../.cache/backoffice-sources.sha256');
const SOURCES = [
  ...['app', 'components', 'lib', 'public', 'stores', 'next.config.ts', 'postcss.config.mjs'],
  ...['../packages/shared/src', '../package-lock.json'],
];

async function filesAt(path: string): Promise<string[]> {
  if ((await stat(path)).isFile()) return [path];
  const names = (await readdir(path)).sort();
  return (await Promise.all(names.map((name) => filesAt(join(path, name))))).flat();
}

async function hashSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const source of SOURCES) {
    for (const file of await filesAt(join(SITE, source))) hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** Exports the site that the backend serves at /admin, unless the last export was of these very sources. */
export async function buildBackOffice(): Promise<void> {
  const sources = await hashSources();
  const isBuilt = existsSync(join(SITE, 'out/index.html')) && existsSync(STAMP);
  if (isBuilt && (await readFile(STAMP, 'utf8')) === sources) return;

  console.log('Building the back office…');
  await promisify(exec)('npm run build', {
    cwd: SITE,
    env: { ...process.env, NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' },
  });
  await mkdir(dirname(STAMP), { recursive: true });
  await writeFile(STAMP, sources);
  console.log('The back office is ready.');
}
