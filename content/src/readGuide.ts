import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { mapTexts } from '@periyol/shared/rules/guide/localize';
import type { Text } from '@periyol/shared/schemas/basics';
import {
  COLLECTION_NAMES,
  guideSchema,
  type CollectionName,
  type Guide,
} from '@periyol/shared/schemas/guide';
import * as z from 'zod/mini';
import {
  CONTENT_FOLDER,
  ContentError,
  describeFault,
  guideFile,
  IN_ENGLISH,
  readJson,
  TRANSLATED_LANGUAGES,
  translationFile,
} from './files';

const entriesSchema = z.array(z.looseObject({ id: z.string() }));
const translationsSchema = z.record(z.string(), z.record(z.string(), z.string()));

type Entries = z.infer<typeof entriesSchema>;

/** Reads a content folder as one validated guide, or throws a ContentError naming each file, entry and field. */
export async function readGuide(folder: string = CONTENT_FOLDER): Promise<Guide> {
  const unreadFiles = await listTranslationFiles(folder);
  const collections: Partial<Record<CollectionName, Entries>> = {};
  const faults: string[] = [];

  for (const collection of COLLECTION_NAMES) {
    const entries = await readJson(folder, guideFile(collection), entriesSchema);
    const textsById = new Map(entries.map((entry) => [entry.id, textsByPath(entry)]));
    collections[collection] = entries;

    for (const language of TRANSLATED_LANGUAGES) {
      const file = translationFile(collection, language);
      if (!unreadFiles.delete(file)) continue;
      for (const [id, translations] of Object.entries(await readJson(folder, file, translationsSchema))) {
        for (const [path, translation] of Object.entries(translations)) {
          const text = textsById.get(id)?.get(path);
          if (text) text[language] = translation;
          else faults.push(describeFault(file, [id, path], `${guideFile(collection)} has no such text.`));
        }
      }
    }
  }
  for (const file of unreadFiles) faults.push(`${file}: The guide has no such language or collection.`);

  const result = guideSchema.safeParse(collections, IN_ENGLISH);
  for (const { path, message } of result.error?.issues ?? []) {
    const [collection, index, ...field] = path as [CollectionName, number?, ...PropertyKey[]];
    // `picture.id` ends like an Indonesian text, but is not one.
    const language = TRANSLATED_LANGUAGES.find(
      (code) => field.length > 1 && field[0] !== 'picture' && code === field.at(-1),
    );
    const id = index === undefined ? '' : (collections[collection]?.[index]?.id ?? '');
    faults.push(
      language
        ? describeFault(translationFile(collection, language), [id, ...field.slice(0, -1)], message)
        : describeFault(guideFile(collection), [id, ...field], message),
    );
  }
  if (!result.success || faults.length > 0) throw new ContentError(faults);
  return result.data;
}

function textsByPath(entry: object): Map<string, Text> {
  const texts = new Map<string, Text>();
  mapTexts(entry, (text, path) => texts.set(path, text));
  return texts;
}

async function listTranslationFiles(folder: string): Promise<Set<string>> {
  const root = join(folder, 'translations');
  const names = existsSync(root) ? await readdir(root, { recursive: true }) : [];
  return new Set(
    names
      .map((name) => `translations/${name.replaceAll(sep, '/')}`)
      .filter((file) => file.endsWith('.json') && !file.includes('/.')),
  );
}
