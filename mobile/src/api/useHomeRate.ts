import type { HomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import { usableRate } from '@periyol/shared/rules/money';
import { HOUR_MS, MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import { useNow } from '../hooks/useNow';
import { useSetting } from '../stores/settings';
import { useOnlineQuery, type OnlineQuery } from './useOnlineQuery';

interface HomeRate {
  currency: HomeCurrency;
  /** Null without a fresh rate, and when home is the lira. */
  rate: ExchangeRate | null;
  query: OnlineQuery<ExchangeRate[]>;
}

export function useHomeRate(): HomeRate {
  const currency = useSetting('homeCurrency');
  const now = useNow(MINUTE_MS);
  const query = useOnlineQuery({
    key: ['rates'],
    load: (api) => api.rates.list(),
    keepAs: 'rates',
    freshMs: HOUR_MS,
  });
  return { currency, rate: usableRate(query.data ?? [], currency, now), query };
}
