import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import type { Language } from '@periyol/shared/rules/languages';
import type { GuideQuestion } from '@periyol/shared/schemas/aiGuide';
import type { Guide } from '@periyol/shared/schemas/guide';
import MiniSearch from 'minisearch';
import { writeGuideNotes, type GuideNote } from './guideNotes';

const MAX_NOTES = 6;
// With the rules and recent turns this fits a 4,096-token context, past which Ollama drops messages silently.
const MAX_CHARACTERS = 5500;
const STEM_LENGTH = 5;
const EARLIER_QUESTION_WEIGHT = 0.15;
// A plan names all its stops, and would otherwise outrank them.
const PLAN_WEIGHT = 0.4;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]+/gu;
const QUESTION_WORDS = new Set(
  'about and any are best can does for from get good how near should tell that the there this what when where which who with you'.split(
    ' ',
  ),
);

interface NoteIndex {
  notes: Map<string, GuideNote>;
  search: MiniSearch<GuideNote>;
}

/** Words are cut to a stem, which serves every language's endings; CJK text becomes pairs of characters. */
function termsOf(text: string): string[] {
  const pairs = (text.match(UNSPACED_SCRIPT) ?? []).flatMap((run) =>
    Array.from({ length: Math.max(1, run.length - 1) }, (_, index) => run.slice(index, index + 2)),
  );
  const words = foldForSearch(text.replace(UNSPACED_SCRIPT, ' '))
    .split(' ')
    .filter((word) => word.length > 2 && !QUESTION_WORDS.has(word));
  const stems = words.map((word) => word.slice(0, STEM_LENGTH));
  // Neighbours count as a term too: "gün batımı" is a sunset, and "gün" alone only a day.
  return [...pairs, ...stems, ...stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`)];
}

/** The model reads the English original; the question is looked up in the visitor's language too. */
function buildIndex(guide: Guide, language: Language): NoteIndex {
  const notes = new Map(writeGuideNotes(guide, 'en').map((note) => [note.id, note]));
  const search = new MiniSearch<GuideNote>({ fields: ['title', 'aliases', 'text'], tokenize: termsOf });
  for (const local of writeGuideNotes(guide, language)) {
    const english = language === 'en' ? undefined : notes.get(local.id);
    search.add(
      english
        ? { ...local, title: `${local.title} ${english.title}`, text: `${local.text} ${english.text}` }
        : local,
    );
  }
  return { notes, search };
}

const indexes = new WeakMap<Guide, Partial<Record<Language, NoteIndex>>>();

/** The notes most likely to answer a question, or the featured plan when none matches. */
export function findNotes(guide: Guide, { message, lang, turns }: GuideQuestion): GuideNote[] {
  const byLanguage = indexes.get(guide) ?? {};
  indexes.set(guide, byLanguage);
  const { notes, search } = (byLanguage[lang] ??= buildIndex(guide, lang));

  const asked = new Set(termsOf(message));
  const hits = search.search(`${message} ${turns.at(-1)?.message ?? ''}`, {
    boost: { title: 4, aliases: 2 },
    boostTerm: (term) => (asked.has(term) ? 1 : EARLIER_QUESTION_WEIGHT),
    boostDocument: (id: string) => (id.startsWith('plans/') ? PLAN_WEIGHT : 1),
  });
  if (hits.length === 0) return [...notes.values()].slice(0, 1);

  let characters = 0;
  return hits
    .slice(0, MAX_NOTES)
    .flatMap(({ id }) => notes.get(id as string) ?? [])
    .filter(({ text }, index) => (characters += text.length) <= MAX_CHARACTERS || index === 0);
}
