import { isDeepStrictEqual } from 'node:util';
import { mergeEdits } from '@periyol/shared/rules/editing/mergeEdits';
import type { Entry } from '@periyol/shared/schemas/editing';
import { COLLECTION_NAMES, type CollectionName } from '@periyol/shared/schemas/guide';

/** A guide's entries, which need not yet agree with one another. */
export type Collections = Record<CollectionName, Entry[]>;

export function buildCollections(entriesOf: (name: CollectionName) => Entry[]): Collections {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, entriesOf(name)])) as Collections;
}

export const NO_ENTRIES = buildCollections(() => []);

export function byId(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function isReordered(before: Entry[], after: Entry[]): boolean {
  const shared = (entries: Entry[], others: Map<string, Entry>): string[] =>
    entries.map(({ id }) => id).filter((id) => others.has(id));
  return !isDeepStrictEqual(shared(before, byId(after)), shared(after, byId(before)));
}

/** Brings in what `theirs` changed since `base`. Wherever `ours` changed the same thing, ours is kept and named. */
export function mergeGuides(
  base: Collections,
  ours: Collections,
  theirs: Collections,
): { merged: Collections; kept: string[] } {
  const kept: string[] = [];
  const merged = buildCollections((name) => {
    const [original, own, other] = [byId(base[name]), byId(ours[name]), byId(theirs[name])];
    const ids = isReordered(base[name], ours[name])
      ? [...own.keys(), ...other.keys()]
      : withOwnAdditions([...other.keys()], [...own.keys()]);
    return [...new Set(ids)].flatMap((id) => {
      const result = mergeEdits(original.get(id), own.get(id), other.get(id));
      kept.push(...result.clashes.map((path) => [name, id, ...path].join(' > ')));
      return result.merged ?? [];
    });
  });
  return { merged, kept };
}

function withOwnAdditions(ids: string[], ownIds: string[]): string[] {
  const known = new Set(ids);
  ownIds.forEach((id, position) => {
    if (!known.has(id)) ids.splice(position, 0, id);
  });
  return ids;
}
