import { isDeepStrictEqual } from 'node:util';
import { wordForEditor } from '@periyol/shared/rules/editing/editorWording';
import { entryTitle, inWords } from '@periyol/shared/rules/editing/entryTitle';
import { fieldChanges } from '@periyol/shared/rules/editing/fieldChanges';
import type { FieldPath, GuideChanges, Review } from '@periyol/shared/schemas/editing';
import { COLLECTION_NAMES, type CollectionName } from '@periyol/shared/schemas/guide';
import { publishableGuideSchema } from '../illustrations';
import { byId, isReordered, type Collections } from './mergeGuides';

export function hasChanges(before: Collections, after: Collections): boolean {
  return !isDeepStrictEqual(before, after);
}

export function guideChanges(before: Collections, after: Collections): GuideChanges {
  const entries = COLLECTION_NAMES.flatMap((collection) => {
    const [earlier, later] = [byId(before[collection]), byId(after[collection])];
    return [...new Map([...earlier, ...later])].flatMap(([id, entry]): GuideChanges['entries'] => {
      const link = { collection, id, title: entryTitle(entry) };
      if (!earlier.has(id)) return [{ ...link, kind: 'added', fields: [] }];
      if (!later.has(id)) return [{ ...link, kind: 'removed', fields: [] }];
      const fields = fieldChanges(earlier.get(id), entry);
      return fields.length > 0 ? [{ ...link, kind: 'changed', fields }] : [];
    });
  });
  return { entries, reordered: COLLECTION_NAMES.filter((name) => isReordered(before[name], after[name])) };
}

/** Everything that stops these entries from being published as one guide. */
export function guideProblems(collections: Collections): Review['problems'] {
  const issues = publishableGuideSchema.safeParse(collections, { error: wordForEditor }).error?.issues ?? [];
  return issues.map(({ path, message }) => {
    const [collection, index, ...field] = path as [CollectionName, number, ...FieldPath];
    const entry = collections[collection][index];
    const title = entry ? entryTitle(entry) : inWords(collection);
    return { collection, id: entry?.id ?? '', title, path: field, message };
  });
}
