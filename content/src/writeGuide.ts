import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Language } from '@periyol/shared/rules/languages';
import { mapTexts } from '@periyol/shared/rules/guide/localize';
import { COLLECTION_NAMES, guideSchema, type Guide } from '@periyol/shared/schemas/guide';
import { guideFile, IN_ENGLISH, TRANSLATED_LANGUAGES, translationFile } from './files';

// A line break inside a JSON string is escaped, so this never matches within a text.
const SHORT_NUMBER_ARRAY = /\[\n\s+((?:[\d.e+-]+,\n\s+){0,3}[\d.e+-]+)\n\s*\]/g;

/** The inverse of readGuide. The same guide always gives the same bytes, whatever the order of its keys. */
export async function writeGuide(guide: Guide, folder: string): Promise<void> {
  const inSchemaOrder = guideSchema.parse(guide, IN_ENGLISH);

  for (const collection of COLLECTION_NAMES) {
    const entries = inSchemaOrder[collection];
    await writeJson(
      join(folder, guideFile(collection)),
      mapTexts(entries, ({ en }) => ({ en })),
    );

    for (const language of TRANSLATED_LANGUAGES) {
      const path = join(folder, translationFile(collection, language));
      const translations = translationsOf(entries, language);
      if (translations.size > 0) await writeJson(path, Object.fromEntries(translations));
      else await rm(path, { force: true });
    }
  }
}

function translationsOf(entries: { id: string }[], language: Language): Map<string, Record<string, string>> {
  const byId = new Map<string, Record<string, string>>();
  for (const entry of entries) {
    mapTexts(entry, ({ [language]: translation }, path) => {
      if (translation) byId.set(entry.id, { ...byId.get(entry.id), [path]: translation });
    });
  }
  return byId;
}

async function writeJson(path: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value, null, 2).replace(
    SHORT_NUMBER_ARRAY,
    (_, numbers: string) => `[${numbers.replace(/\s+/g, ' ')}]`,
  );
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, `${json}\n`);
}
