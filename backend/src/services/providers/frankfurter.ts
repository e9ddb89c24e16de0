import { isHomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import * as z from 'zod/mini';
import type { Settings } from '../../core/settings';
import { fetchJson } from './upstream';

export interface Frankfurter {
  liraRates(): Promise<Omit<ExchangeRate, 'fetchedAt'>[]>;
}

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
      const rows = reply.filter(({ quote, rate }) => isHomeCurrency(quote) && rate > 0);
      const lira = rows.find(({ quote }) => quote === 'TRY');
      if (!lira) throw new Error('The reply has no rate for the lira. Has the server loaded its data?');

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
