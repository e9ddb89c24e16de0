import type { Entry } from '../../schemas/editing';
import { isRecord } from './fieldChanges';
import { foldForSearch } from '../foldForSearch';

/** What editors call an entry: its English name, a transport link's two ends, or its id in words. */
export function entryTitle(entry: Entry): string {
  const name = entry.names ?? entry.title ?? entry.translations ?? entry.turkish;
  const title = isRecord(name) ? name.en : name;
  if (typeof title === 'string') return title;
  const ends = [entry.fromRegionId, entry.toRegionId].filter((end) => typeof end === 'string');
  return ends.map(inWords).join(' to ') || inWords(entry.id);
}

/** `rock-church` and `lastEntry` become "Rock church" and "Last entry". */
export function inWords(identifier: string): string {
  const words = identifier
    .replace(/-|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\batv\b/, 'ATV');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function toSlug(text: string): string {
  const words = foldForSearch(text).match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, 80).replace(/-$/, '');
}
