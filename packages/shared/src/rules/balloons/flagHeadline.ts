import {
  decidingPosting,
  isBeforeFive,
  morningFlag,
  postingsFor,
  wasReadWithin,
  type Posting,
  type SectorRecord,
} from './balloonFlag';
import { istanbulDate } from '../istanbulTime';
import { MINUTE_MS, addDays } from '../plainDate';

const GREEN_TRUSTED_MS = 10 * MINUTE_MS;

export type Headline =
  | {
      kind: 'postedTomorrow' | 'postedToday' | 'permitted' | 'lastSeen' | 'wasPermitted' | 'held' | 'refused';
      posting: Posting;
    }
  | { kind: 'mixedTomorrow' | 'mixed' | 'pending' | 'notRecorded' | 'unknown'; posting?: undefined };

/** A green can be revoked, so it is in the present tense only inside its window and just after a read. */
function greenHeadline(posting: Posting, record: SectorRecord): Headline {
  const { checkedAt, now } = record;
  const wasWatchedToTheEnd =
    !!checkedAt && posting.validUntil.getTime() - checkedAt.getTime() <= GREEN_TRUSTED_MS;
  if (now >= posting.validUntil) return { kind: wasWatchedToTheEnd ? 'wasPermitted' : 'lastSeen', posting };
  if (!wasReadWithin(GREEN_TRUSTED_MS, record)) return { kind: 'lastSeen', posting };
  return { kind: now < posting.validFrom || isBeforeFive(now) ? 'postedToday' : 'permitted', posting };
}

/** What can truthfully be said about this morning in one sector. */
export function morningHeadline(record: SectorRecord): Headline {
  const { postings, now } = record;
  const today = istanbulDate(now);
  const flag = morningFlag(record);
  const posting = decidingPosting(postings, today);

  if (!posting) {
    if (flag === 'pending') return { kind: 'pending' };
    return { kind: postingsFor(postings, today).length > 0 ? 'notRecorded' : 'unknown' };
  }
  if (flag === 'unknown' && !isBeforeFive(now)) return { kind: 'unknown' };
  if (posting.flag === 'green') return greenHeadline(posting, record);
  if (isBeforeFive(now)) return { kind: 'postedToday', posting };
  return { kind: posting.flag === 'yellow' && now < posting.validUntil ? 'held' : 'refused', posting };
}

function agreed(headlines: Headline[]): Headline | undefined {
  const [first] = headlines;
  const allAgree = headlines.every(
    ({ kind, posting }) => kind === first?.kind && posting?.flag === first.posting?.flag,
  );
  const endOf = ({ posting }: Headline): number => posting?.validUntil.getTime() ?? 0;
  // Where only the windows differ, the one that closes first is true of every sector.
  return allAgree ? [...headlines].sort((a, b) => endOf(a) - endOf(b))[0] : undefined;
}

/** One line for all sectors. It leads with whatever is already posted for tomorrow. */
export function flagHeadline(sectors: readonly SectorRecord[]): Headline {
  if (sectors.length === 0) return { kind: 'unknown' };
  const tomorrow = sectors.map(({ postings, now }): Headline => {
    const posting = decidingPosting(postings, addDays(istanbulDate(now), 1));
    return posting ? { kind: 'postedTomorrow', posting } : { kind: 'pending' };
  });
  if (tomorrow.some(({ posting }) => posting)) return agreed(tomorrow) ?? { kind: 'mixedTomorrow' };
  return agreed(sectors.map(morningHeadline)) ?? { kind: 'mixed' };
}
