import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import { createGlossaryMatcher } from '@periyol/shared/rules/menu/matchGlossary';
import type { Text } from '@periyol/shared/schemas/basics';
import type { Guide } from '@periyol/shared/schemas/guide';

/** What the backend puts in the user message of each of its three tasks. */
export type TaskInput = { to: string } & (
  | { dishes: Record<string, string> }
  | { text: string }
  | { question: string; guide: { id: string; text: string }[] }
);

const REFERRAL_WORDS = { balloons: /bal+o+n|fligh|\bfly/i, safety: /hurt|injur|lost|emergen|ambulan|acil/i };

function inLanguage(text: Text, language: Language): string {
  return text[language] ?? text.en;
}

function translateLine(guide: Guide, line: string, language: Language): string {
  const phrase = guide.phrases.find(({ turkish, translations }) =>
    [turkish, ...Object.values(translations)].some((text) => foldForSearch(text) === foldForSearch(line)),
  );
  if (!phrase) return `[Simulated ${LANGUAGE_NAMES[language]}] ${line}`;
  return language === 'tr' ? phrase.turkish : inLanguage(phrase.translations, language);
}

function quoteNote(guide: Guide, note: { id: string; text: string }, language: Language): string {
  const entry = (['regions', 'places', 'trails', 'food', 'plans', 'passes', 'terminals'] as const)
    .flatMap((collection) => guide[collection].find(({ id }) => `${collection}/${id}` === note.id) ?? [])
    .at(0);
  if (!entry) return note.text.split(/(?<=\.) /, 2).join(' ');
  return `${inLanguage(entry.names, language)}: ${inLanguage(entry.description, language)}`;
}

/** No model runs here: replies are looked up in the guide's own text, and anything else says that it is simulated. */
export function cannedReply(guide: Guide, input: TaskInput): object {
  const language = LANGUAGES.find((code) => LANGUAGE_NAMES[code] === input.to) ?? 'en';
  if ('dishes' in input) {
    const match = createGlossaryMatcher(guide.glossary);
    const explain = (dish: string): string => {
      const { entries, complete } = match(dish);
      return complete && entries[0]
        ? inLanguage(entries[0].explanation, language)
        : translateLine(guide, dish.slice(0, 300), language);
    };
    return Object.fromEntries(Object.entries(input.dishes).map(([number, dish]) => [number, explain(dish)]));
  }
  if ('text' in input) return { translation: translateLine(guide, input.text, language) };

  const notes = input.guide.slice(0, 2);
  return {
    answer: notes.map((note) => quoteNote(guide, note, language)).join('\n\n'),
    noteIds: notes.map(({ id }) => id),
    referrals: Object.entries(REFERRAL_WORDS).flatMap(([screen, words]) =>
      words.test(input.question) ? screen : [],
    ),
  };
}
