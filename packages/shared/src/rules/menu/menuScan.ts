import type { TranslationResult, TranslationRequest } from '../../schemas/translation';
import type { ScannedDish, TranslationJob } from '../../schemas/translationJob';
import type { Language } from '../languages';
import { parseMenu } from './parseMenu';
import { MAX_TRANSLATION_CHARACTERS } from '../toolLimits';

// A whole long menu would outlast the time that a model is given for one reply.
const DISHES_PER_REQUEST = 12;

/** Text with no price in it is taken for a sign. */
export function readScan(text: string): Pick<TranslationJob, 'kind' | 'sourceText' | 'dishes'> {
  const dishes = parseMenu(text).map(({ priceTry, otherPricesTry, ...item }) => ({
    ...item,
    pricesTry: priceTry === null ? [] : [priceTry, ...otherPricesTry],
    explanation: null,
  }));
  const hasPrices = dishes.some(({ pricesTry, foreignPrice }) => pricesTry.length > 0 || foreignPrice);
  return { kind: hasPrices ? 'menu' : 'sign', sourceText: text.trim(), dishes };
}

/** Sets or removes one of a dish's amounts. The user has now looked at it, so the doubt goes. */
export function correctPrice(
  job: TranslationJob,
  at: { dish: number; price: number },
  lira: number | null,
): TranslationJob {
  const correct = ({ pricesTry, ...dish }: ScannedDish): ScannedDish => ({
    ...dish,
    pricesTry: [...pricesTry.slice(0, at.price), ...(lira ? [lira] : []), ...pricesTry.slice(at.price + 1)],
    foreignPrice: lira && pricesTry.length === 0 ? null : dish.foreignPrice,
    doubt: null,
  });
  return { ...job, dishes: job.dishes.map((dish, index) => (index === at.dish ? correct(dish) : dish)) };
}

function inLanguage(job: TranslationJob, targetLang: Language): TranslationJob {
  if (job.targetLang === targetLang) return job;
  return {
    ...job,
    targetLang,
    translation: null,
    dishes: job.dishes.map((dish) => ({ ...dish, explanation: null })),
  };
}

function printDish({ name, detail, pricesTry: [price] }: ScannedDish): string {
  return `${name}${price ? `: ${price} TL` : ''}${detail ? `\n(${detail})` : ''}`;
}

export interface PendingTranslation {
  request: TranslationRequest;
  /** The dishes that the request settles. */
  names: Set<string>;
}

/** What to ask the backend for next, or null. Dishes that the glossary explains in full are not sent. */
export function pendingTranslation(
  job: TranslationJob,
  targetLang: Language,
  isInGlossary: (name: string) => boolean,
): PendingTranslation | null {
  const { kind, sourceText, translation, dishes } = inLanguage(job, targetLang);
  if (kind !== 'menu') {
    return translation === null
      ? { request: { kind: 'text', sourceText, targetLang }, names: new Set() }
      : null;
  }
  const unknown = dishes.filter(
    ({ name, detail, explanation }) => explanation === null && (detail || !isInGlossary(name)),
  );
  if (unknown.length === 0) return null;
  const names = new Set(unknown.slice(0, DISHES_PER_REQUEST).map(({ name }) => name));
  const excerpt = dishes
    .filter(({ name }) => names.has(name))
    .map(printDish)
    .join('\n');
  const fits = excerpt.length <= MAX_TRANSLATION_CHARACTERS;
  return { request: { kind, sourceText: fits ? excerpt : sourceText, targetLang }, names };
}

export function withReply(
  job: TranslationJob,
  { request, names }: PendingTranslation,
  { resultItems }: TranslationResult,
): TranslationJob {
  const current = inLanguage(job, request.targetLang);
  if (request.kind !== 'menu') return { ...current, translation: resultItems[0]?.explanation ?? '' };
  const explanationOf = (dish: ScannedDish): string => {
    // "Karışık" can be both a pide and a grill. Namesakes are told apart by order, or not at all.
    const namesakes = current.dishes.filter(({ name }) => name === dish.name);
    const replies = resultItems.filter(({ original }) => original === dish.name);
    return (replies.length === namesakes.length && replies[namesakes.indexOf(dish)]?.explanation) || '';
  };
  return {
    ...current,
    dishes: current.dishes.map((dish) =>
      names.has(dish.name) ? { ...dish, explanation: explanationOf(dish) } : dish,
    ),
  };
}
