import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const CONTENT_FOLDER = path.join(__dirname, '../../content');
export const SOURCE_FOLDER = path.join(__dirname, '../src');
export const LOCALES_FOLDER = path.join(SOURCE_FOLDER, 'i18n/locales');

/** Leaves an unchanged file alone, so that a running bundler has nothing to redo. */
export async function writeGenerated(name: string, contents: string | Buffer): Promise<void> {
  const file = path.join(SOURCE_FOLDER, 'generated', name);
  const current = await readFile(file).catch(() => null);
  if (current?.equals(Buffer.from(contents))) return;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, contents);
}

/** Source of an object that loads one module for each key on demand. */
export function loaders(keys: string[], fileOf: (key: string) => string): string {
  return `{\n${keys.map((key) => `  ${key}: () => import('${fileOf(key)}'),\n`).join('')}}`;
}
