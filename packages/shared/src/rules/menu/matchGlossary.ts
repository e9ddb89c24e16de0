import type { Foodstuff } from '../../schemas/food';
import { foldForSearch } from '../foldForSearch';

interface Term {
  turkish: string;
  aliases: string[];
  usuallyContains: Foodstuff[];
}

export interface GlossaryMatch<Entry> {
  /** The entries found in the name, the dish itself first. */
  entries: Entry[];
  /** True when the entries account for every word that matters. */
  complete: boolean;
  /** An empty list means that nothing is known, never that the dish is safe. */
  usuallyContains: Foodstuff[];
}

interface WordNode<Entry> {
  entry?: Entry;
  next: Map<string, WordNode<Entry>>;
}

interface Found<Entry> {
  entry: Entry;
  length: number;
}

const POSSESSIVES = [/(?<=[aeiou])[sy][iu]$/, /(?<=[a-z]{2}[^aeiou]|^et)[iu]$/];
// "Without" (-siz) is left out on purpose: etsiz must not find et.
const SUFFIXES = [...POSSESSIVES, /l[iu]$/, /l[ae]r(?:i|imiz)?$/, /(?<=[a-z]{3})[dt][ae]$/];
const HARD_CONSONANTS: Record<string, string> = { b: 'p', d: 't', g: 'k' };
const SERVING_WORD =
  /^(?:\d.*|ve|ile|gr?|kg|[cm]l|lt|adet|porsiyon|kisilik|yarim|tam|tek|cift|duble|kucuk|buyuk|kadeh|sise)$/;

/** The word, then what it may be without its suffix: kebabi gives kebab and kebap. */
function baseForms(word: string, suffixes: RegExp[]): string[] {
  const forms = [word];
  for (const suffix of suffixes) {
    const stem = word.replace(suffix, '');
    if (stem === word || stem.length < 2) continue;
    forms.push(stem);
    const hard = HARD_CONSONANTS[stem.slice(-1)];
    if (hard) forms.push(stem.slice(0, -1) + hard);
  }
  return forms;
}

function insert<Entry>(root: WordNode<Entry>, words: string[], entry: Entry): void {
  let node = root;
  for (const word of words) {
    const child = node.next.get(word) ?? { next: new Map<string, WordNode<Entry>>() };
    node.next.set(word, child);
    node = child;
  }
  node.entry ??= entry;
}

function indexTerms<Entry extends Term>(entries: readonly Entry[]): WordNode<Entry> {
  const root: WordNode<Entry> = { next: new Map() };
  const spellings = [
    ...entries.map((entry) => ({ entry, text: entry.turkish })),
    ...entries.flatMap((entry) => entry.aliases.map((text) => ({ entry, text }))),
  ].map(({ entry, text }) => ({ entry, words: foldForSearch(text).split(' ') }));
  for (const { entry, words } of spellings) insert(root, words, entry);
  // Menus also print "testi kebap" and "çiğköfte". These go in last, so that no real spelling is displaced.
  for (const { entry, words } of spellings.filter((spelling) => spelling.words.length > 1)) {
    for (const last of baseForms(words.at(-1) ?? '', POSSESSIVES))
      insert(root, [...words.slice(0, -1), last], entry);
    insert(root, [words.join('')], entry);
  }
  return root;
}

function longestFrom<Entry>(
  node: WordNode<Entry>,
  words: string[][],
  start: number,
  length = 0,
): Found<Entry> | null {
  let best: Found<Entry> | null = node.entry ? { entry: node.entry, length } : null;
  for (const form of words[start + length] ?? []) {
    const child = node.next.get(form);
    const found = child && longestFrom(child, words, start, length + 1);
    if (found && found.length > (best?.length ?? 0)) best = found;
  }
  return best;
}

/** Finds glossary entries in a dish's name, despite capitals, lost accents and Turkish suffixes. */
export function createGlossaryMatcher<Entry extends Term>(
  glossary: readonly Entry[],
): (name: string) => GlossaryMatch<Entry> {
  const root = indexTerms(glossary);
  return (name) => {
    const words = foldForSearch(name).split(' ');
    const forms = words.map((word) => (word.length < 3 ? [word] : baseForms(word, SUFFIXES)));
    const found: Found<Entry>[] = [];
    let hasUnknownWord = false;
    for (let index = 0; index < words.length;) {
      const match = longestFrom(root, forms, index);
      const isServing = (match?.length ?? 1) === 1 && SERVING_WORD.test(words[index] ?? '');
      if (match && !isServing) found.push(match);
      hasUnknownWord ||= !match && !isServing;
      index += match?.length ?? 1;
    }
    // Turkish puts the dish after what describes it, so the later of two equal matches leads.
    const ranked = found.reverse().sort((a, b) => b.length - a.length);
    const entries = [...new Set(ranked.map(({ entry }) => entry))];
    return {
      entries,
      complete: entries.length > 0 && !hasUnknownWord,
      usuallyContains: [...new Set(entries.flatMap((entry) => entry.usuallyContains))],
    };
  };
}
