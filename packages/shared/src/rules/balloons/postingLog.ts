import { decidingPosting, type Posting } from './balloonFlag';
import { istanbulDate } from '../istanbulTime';
import type { PlainDate } from '../plainDate';
import type { Sector } from './sectors';

interface LogEntry {
  posting: Posting;
  sectors: Sector[];
  decidesMorning: boolean;
}

/** Everything posted on a day or about it, oldest first. Sectors that were told the same share an entry. */
export function postingLog(
  records: readonly { sector: Sector; postings: readonly Posting[] }[],
  date: PlainDate,
): LogEntry[] {
  const entries = new Map<string, LogEntry>();
  for (const { sector, postings } of records) {
    postings.forEach((posting, index) => {
      const morning = istanbulDate(posting.validFrom);
      if (morning !== date && istanbulDate(posting.postedAt) !== date) return;
      const decidesMorning = decidingPosting(postings.slice(0, index + 1), morning) === posting;
      const key = JSON.stringify([posting, decidesMorning]);
      const sectors = [...new Set(entries.get(key)?.sectors).add(sector)];
      entries.set(key, { posting, sectors, decidesMorning });
    });
  }
  return [...entries.values()].sort((a, b) => a.posting.postedAt.getTime() - b.posting.postedAt.getTime());
}
