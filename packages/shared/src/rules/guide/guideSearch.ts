import type { Guide } from '../../schemas/guide';
import { foldForSearch } from '../foldForSearch';
import { LISTED_COLLECTIONS, type ListedEntry } from './guideListing';

/** Every name of each entry, in every language, under `collection/id`. */
export type SearchNames = Record<string, string[]>;

export function collectSearchNames(guide: Guide): SearchNames {
  const names: SearchNames = {};
  for (const collection of LISTED_COLLECTIONS) {
    for (const entry of guide[collection]) {
      if (!('names' in entry)) continue;
      const local = 'nameLocal' in entry ? [entry.nameLocal] : [];
      names[`${collection}/${entry.id}`] = [
        ...new Set([...local, ...Object.values(entry.names), ...entry.aliases]),
      ];
    }
  }
  return names;
}

/** Lower is better; null is no match. `names` holds each folded name between bars. */
function rank(names: string, unspaced: string, query: string): number | null {
  if (names.includes(`| ${query} |`)) return 0;
  if (names.includes(`| ${query}`)) return 1;
  if (query.split(' ').every((word) => names.includes(` ${word}`))) return 2;
  return unspaced.includes(query.replaceAll(' ', '')) ? 3 : null;
}

/** Folds every name once, and returns a search that lists the closest matches first. */
export function createSearch<Entry extends Pick<ListedEntry, 'collection' | 'id' | 'name'>>(
  entries: Entry[],
  searchNames: SearchNames,
): (query: string) => Entry[] {
  const index = entries.map((entry) => {
    const all = [entry.name, ...(searchNames[`${entry.collection}/${entry.id}`] ?? [])];
    const names = `| ${all.map(foldForSearch).join(' | ')} |`;
    return { entry, names, unspaced: names.replaceAll(' ', '') };
  });
  return (typed) => {
    const query = foldForSearch(typed);
    if (!query) return [];
    const byRank: Entry[][] = [[], [], [], []];
    for (const { entry, names, unspaced } of index) {
      const place = rank(names, unspaced, query);
      if (place !== null) byRank[place]?.push(entry);
    }
    return byRank.flat();
  };
}
