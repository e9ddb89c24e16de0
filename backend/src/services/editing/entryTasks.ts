import { LANGUAGE_NAMES, type Language } from '@periyol/shared/rules/languages';
import { OTHER_LANGUAGES, textsOf } from '@periyol/shared/rules/editing/outdatedTranslations';
import { addDays, daysBetween, mayBeOutdated, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { Draft, Task } from '@periyol/shared/schemas/editing';
import type { CollectionName, Guide } from '@periyol/shared/schemas/guide';
import type { Offer } from '@periyol/shared/schemas/offer';

type StoredEntry = Guide[CollectionName][number] | Offer;

/** Editors hear of a fact this long before the app starts calling it "may be outdated". */
const NOTICE_DAYS = 60;
const OFFER_PRICE_DAYS = 30;

function hoursToVerify(entry: StoredEntry): string[] {
  if (!('hours' in entry) || entry.hours.status === 'verified') return [];
  if (entry.hours.status === 'unverified') return ['Sources give hours that nobody has confirmed.'];
  return entry.openGround ? [] : ['No hours are known.'];
}

function ageingFacts(entry: StoredEntry, today: PlainDate): string[] {
  const checks: [string, PlainDate | undefined][] = [];
  if ('verifiedAt' in entry) checks.push(['Entry', entry.verifiedAt]);
  if ('hours' in entry) checks.push(['Hours', entry.hours.checkedAt], ['Fee', entry.fee?.checkedAt]);
  if ('price' in entry) checks.push(['Price', entry.price?.checkedAt]);
  return checks
    .filter(([, date]) => date && mayBeOutdated(date, addDays(today, NOTICE_DAYS)))
    .map(([fact, date]) => `${fact} last checked on ${date}.`);
}

function oldPrices(entry: StoredEntry, today: PlainDate): string[] {
  if ('priceTry' in entry) {
    const age = daysBetween(entry.updatedAt, today);
    return age > OFFER_PRICE_DAYS ? [`The price was confirmed ${age} days ago.`] : [];
  }
  const quotes = [
    ...('typicalPrices' in entry ? entry.typicalPrices : []),
    ...('fee' in entry && entry.fee?.status === 'unverified' ? [entry.fee] : []),
    ...('price' in entry && entry.price?.status === 'unverified' ? [entry.price] : []),
  ];
  const yearAgo = addDays(today, -365);
  // A source that gives only a year or a month is compared at that precision.
  const old = quotes.find(
    ({ sourceDate }) => !sourceDate || sourceDate < yearAgo.slice(0, sourceDate.length),
  );
  if (!old) return [];
  return [old.sourceDate ? `A price dates from ${old.sourceDate}.` : 'A price comes from an undated source.'];
}

function languageList(languages: Language[]): string[] {
  if (languages.length > 4) return [`${languages.length} languages`];
  return languages.length > 0 ? [languages.map((language) => LANGUAGE_NAMES[language]).join(', ')] : [];
}

export function entryTasks(draft: Pick<Draft, 'entry' | 'outdated'>, today: PlainDate): Task[] {
  const entry = draft.entry as StoredEntry;
  const texts = textsOf(entry);
  const details: Record<Task['kind'], string[]> = {
    hours: hoursToVerify(entry),
    ageing: ageingFacts(entry, today),
    price: oldPrices(entry, today),
    outdated: languageList([...new Set(draft.outdated.map(({ language }) => language))]),
    untranslated: languageList(OTHER_LANGUAGES.filter((language) => texts.some((text) => !text[language]))),
  };
  return Object.entries(details)
    .filter(([, sentences]) => sentences.length > 0)
    .map(([kind, sentences]) => ({ kind: kind as Task['kind'], detail: sentences.join(' ') }));
}
