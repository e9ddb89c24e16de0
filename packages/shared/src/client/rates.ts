import { exchangeRatesSchema, type ExchangeRate } from '../schemas/rates';
import type { Transport } from './transport';

export function ratesCalls(transport: Transport): { list(): Promise<ExchangeRate[]> } {
  return { list: () => transport.get('/rates', exchangeRatesSchema) };
}
