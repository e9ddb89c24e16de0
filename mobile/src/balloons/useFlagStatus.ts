import { decidingPosting, morningFlag, type SectorRecord } from '@periyol/shared/rules/balloons/balloonFlag';
import { flagHeadline, type Headline } from '@periyol/shared/rules/balloons/flagHeadline';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import { sectorRecord } from '@periyol/shared/rules/balloons/sectorRecord';
import {
  commonFlag,
  SECTORS,
  type Flag,
  type FlagColour,
  type Sector,
} from '@periyol/shared/rules/balloons/sectors';
import type { BalloonStatus } from '@periyol/shared/schemas/balloons';
import { useOnlineQuery, type OnlineQuery } from '../api/useOnlineQuery';
import { useNow } from '../hooks/useNow';

export interface FlagStatus {
  now: Date;
  today: PlainDate;
  checkedAt: Date | null;
  sectors: (SectorRecord & { sector: Sector })[];
  /** This morning's. */
  flag: Flag | 'mixed';
  headline: Headline;
  postedFor: (date: PlainDate) => FlagColour | 'mixed' | null;
  query: OnlineQuery<BalloonStatus[]>;
}

/** Worked out from the postings at every draw, so that a kept reply never passes for today's. */
export function useFlagStatus({ refreshMs = MINUTE_MS } = {}): FlagStatus {
  const now = useNow();
  const today = istanbulDate(now);
  const query = useOnlineQuery({
    key: ['balloonStatus', today],
    load: (api) => api.balloons.status(today),
    keepAs: 'balloonStatus',
    refreshMs,
  });
  const sectors = SECTORS.map((sector) => {
    const status = query.data?.find((row) => row.sector === sector);
    return { sector, ...sectorRecord(status, now) };
  });

  return {
    now,
    today,
    checkedAt: sectors[0]?.checkedAt ?? null,
    sectors,
    flag: commonFlag(sectors.map(morningFlag)),
    headline: flagHeadline(sectors),
    postedFor: (date) =>
      commonFlag(sectors.map(({ postings }) => decidingPosting(postings, date)?.flag ?? null)),
    query,
  };
}
