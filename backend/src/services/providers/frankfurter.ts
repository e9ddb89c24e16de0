import { isHomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import * as z from 'zod/mini';
import { ServiceError } from '../../core/errors';
import type { Settings } from '../../core/settings';
import { fetchJson } from './upstream';

export interface Frankfurter {
  liraRates(): Promise<Omit<ExchangeRate, 'fetchedAt'>[]>;
}

/** Beyond any currency, and small enough that no quotient of two rates overflows. */
const MAX_RATE = 1e12;

const rowsSchema = z.array(
  z.object({
    date: z.iso.date(),
    base: z.literal('EUR'),
    quote: z.string(),
    rate: z.number(),
  }),
);

export function createFrankfurter({ frankfurterUrl }: Settings): Frankfurter | null {
  if (!frankfurterUrl) return null;
  return {
    async liraRates() {
      // Asked from the euro, because rates below one come back with only five decimals.
      const reply = await fetchJson(
        { name: 'Frankfurter', url: `${frankfurterUrl}/v2/rates?base=EUR` },
        rowsSchema,
      );
      const rows = reply.filter(
        ({ quote, rate }) => isHomeCurrency(quote) && rate > 1 / MAX_RATE && rate < MAX_RATE,
      );
      const lira = rows.find(({ quote }) => quote === 'TRY');
      if (!lira) {
        throw new ServiceError(
          'upstream_failed',
          'Frankfurter has no rate for the lira. Has it loaded its data?',
        );
      }

      const perEuro = new Map(rows.map((row) => [row.quote, row]));
      perEuro.set('EUR', { ...lira, quote: 'EUR', rate: 1 }).delete('TRY');
      return [...perEuro.values()].map(({ quote, rate, date }) => ({
        base: 'TRY',
        quote,
        rate: Number((rate / lira.rate).toPrecision(8)),
        date: date < lira.date ? date : lira.date,
      }));
    },
  };
}
