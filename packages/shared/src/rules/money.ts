import type { Language } from './languages';
import { DAY_MS, type PlainDate } from './plainDate';

/** Banks publish on working days only, so a rate's own date gets more slack than its fetch. */
const RATE_DATE_LIMIT_MS = 10 * DAY_MS;

const formats = new Map<string, Intl.NumberFormat>();

// Making a format is slow on Hermes, and a list of offers asks for the same one on every row.
function numberFormat(language: Language, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([language, options]);
  // Latin digits in every language, to be compared with a menu or a price tag.
  const format = formats.get(key) ?? new Intl.NumberFormat(`${language}-u-nu-latn`, options);
  formats.set(key, format);
  return format;
}

/** With as many decimals as the currency has: none for won, three for dinars. */
export function formatMoney(amount: number, currency: string, language: Language): string {
  if (currency !== 'TRY') return numberFormat(language, { style: 'currency', currency }).format(amount);
  const decimals = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  const format = numberFormat(language, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
  return `${format.format(amount)}\u00a0TL`;
}

/** The rate for a currency, if it was fetched within 24 hours and is not an old one carried forward. */
export function usableRate<Rate extends { quote: string; date: PlainDate; fetchedAt: string }>(
  rates: readonly Rate[],
  currency: string,
  now: Date,
): Rate | null {
  const rate = rates.find(({ quote }) => quote === currency);
  if (!rate) return null;
  const isFresh = Math.abs(now.getTime() - Date.parse(rate.fetchedAt)) < DAY_MS;
  return isFresh && now.getTime() - Date.parse(rate.date) <= RATE_DATE_LIMIT_MS ? rate : null;
}
