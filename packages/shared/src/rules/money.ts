import { toAsciiDigits } from './digits';
import type { Language } from './languages';
import { memoize } from './memoize';
import { DAY_MS, type PlainDate } from './plainDate';

/** Banks publish on working days only, so a rate's own date gets more slack than its fetch. */
const RATE_DATE_LIMIT_MS = 10 * DAY_MS;

// Making a format is slow on Hermes, and a list of offers asks for the same one on every row.
const currencyFormat = memoize(
  (locale: string, currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
);
const decimalFormat = memoize(
  (locale: string, decimals: number) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
);

/** With as many decimals as the currency has: none for won, three for dinars. */
export function formatMoney(amount: number, currency: string, language: Language): string {
  // Latin digits in every language, to be compared with a price tag. Hermes on iOS may ignore the request.
  const locale = `${language}-u-nu-latn`;
  if (currency !== 'TRY') return toAsciiDigits(currencyFormat(locale, currency).format(amount));
  const decimals = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  return `${toAsciiDigits(decimalFormat(locale, decimals).format(amount))}\u00a0TL`;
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
