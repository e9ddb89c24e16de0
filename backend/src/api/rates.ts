import { exchangeRatesSchema } from '@periyol/shared/schemas/rates';
import { cachedReply } from '../core/cachedReply';
import type { Context } from '../core/context';
import { requireProvider, ServiceError } from '../core/errors';
import type { Api } from '../core/router';
import { storedRates } from '../services/forecasts/stored';

export function ratesRouter(api: Api, { db, providers }: Context): void {
  const sendRates = cachedReply(db, exchangeRatesSchema, async () => {
    requireProvider(providers.frankfurter, 'The exchange rate');
    const rates = await storedRates(db);
    if (rates.length === 0) throw new ServiceError('no_data', 'No rates have been read yet.');
    return rates;
  });

  api.get(
    '/rates',
    {
      schema: {
        summary: 'What one lira is worth in each home currency',
        response: { 200: exchangeRatesSchema },
      },
    },
    (_, reply) => sendRates(reply),
  );
}
