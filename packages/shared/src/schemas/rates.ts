import * as z from 'zod/mini';
import { plainDateSchema } from './basics';

const exchangeRateSchema = z.object({
  base: z.literal('TRY'),
  quote: z.string().check(z.regex(/^[A-Z]{3}$/)),
  /** Units of the quote currency for one lira. */
  rate: z.number().check(z.positive()),
  /** The day the banks published it. */
  date: plainDateSchema,
  fetchedAt: z.iso.datetime(),
});
export const exchangeRatesSchema = z.array(exchangeRateSchema);
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
