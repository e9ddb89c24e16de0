import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { FlightOutlook, OutlookReply } from '@periyol/shared/schemas/balloons';
import { useOnlineQuery, type OnlineQuery } from '../api/useOnlineQuery';
import { useNow } from '../hooks/useNow';

export interface Outlooks {
  outlookFor: (date: PlainDate) => FlightOutlook | undefined;
  query: OnlineQuery<OutlookReply>;
}

export function useOutlooks(): Outlooks {
  const today = istanbulDate(useNow(MINUTE_MS));
  const query = useOnlineQuery({
    key: ['outlook', today],
    load: (api) => api.balloons.outlook(today),
    keepAs: 'outlook',
    refreshMs: 10 * MINUTE_MS,
  });
  const mornings = query.data ? [query.data, ...query.data.following] : [];
  return { outlookFor: (date) => mornings.find((morning) => morning.date === date), query };
}
