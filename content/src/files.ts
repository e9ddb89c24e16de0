import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import type { CollectionName } from '@periyol/shared/schemas/guide';
import { en } from 'zod/locales';
import type * as z from 'zod/mini';

export const CONTENT_FOLDER = fileURLToPath(new URL('..', import.meta.url));
export const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

// Without a locale, zod/mini says only "Invalid input".
export const IN_ENGLISH = { error: en().localeError };

/** Everything found wrong with a content folder, one fault a line. */
export class ContentError extends Error {
  override name = 'ContentError';

  constructor(faults: string[]) {
    super(faults.join('\n'));
  }
}

export function guideFile(collection: CollectionName): string {
  return `guide/${collection}.json`;
}

export function translationFile(collection: CollectionName, language: Language): string {
  return `translations/${language}/${collection}.json`;
}

/** `path` starts at the entry: its id, then the field. */
export function describeFault(file: string, path: PropertyKey[], message: string): string {
  const [entry, ...field] = path.map(String);
  return [file, entry, field.join('.'), message].filter(Boolean).join(': ');
}

export async function readJson<T>(folder: string, file: string, shape: z.ZodMiniType<T>): Promise<T> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(join(folder, file))));
  } catch (error) {
    throw new ContentError([`${file}: Cannot be read as JSON in UTF-8. ${(error as Error).message}`]);
  }
  const result = shape.safeParse(json, IN_ENGLISH);
  if (result.success) return result.data;
  throw new ContentError(result.error.issues.map(({ path, message }) => describeFault(file, path, message)));
}
