import type { BalloonStatus } from '../../schemas/balloons';
import type { SectorRecord } from './balloonFlag';

/** A sector as the backend sent it, or one that never arrived, in the form that the flag rules take. */
export function sectorRecord(status: BalloonStatus | undefined, now: Date): SectorRecord {
  return {
    now,
    checkedAt: status?.checkedAt ? new Date(status.checkedAt) : null,
    postings: (status?.postings ?? []).map(({ flag, postedAt, validFrom, validUntil }) => ({
      flag,
      postedAt: new Date(postedAt),
      validFrom: new Date(validFrom),
      validUntil: new Date(validUntil),
    })),
  };
}
