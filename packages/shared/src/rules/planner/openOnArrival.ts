import type { Hours, OpeningPeriod } from '../../schemas/place';
import { clockTime, dayOffset } from './dayClock';
import { addDays, WEEK, type PlainDate } from '../plainDate';

export type Admission = 'open' | 'closed' | 'pastLastEntry' | 'mayBeClosed' | 'unknown';

// A season without dates is ruled out only in the months that nobody would count in it.
const MONTHS_OUTSIDE: Partial<Record<OpeningPeriod['season'], string[]>> = {
  summer: ['12', '01', '02'],
  winter: ['05', '06', '07', '08', '09'],
};

function mayApply({ dates, season }: OpeningPeriod, date: PlainDate): boolean {
  if (!dates) return !MONTHS_OUTSIDE[season]?.includes(date.slice(5, 7));
  const [begun, notEnded] = [date.slice(5) >= dates.from, date.slice(5) <= dates.until];
  return dates.from <= dates.until ? begun && notEnded : begun || notEnded;
}

function admissionBy(timetable: OpeningPeriod[], date: PlainDate | null, time: string): Admission {
  const weekday = date && WEEK.at(new Date(date).getUTCDay() - 1);
  const current = timetable.filter(
    ({ weekdays, opens, closes }) =>
      (!weekday || !weekdays || weekdays.some((day) => day === weekday)) && opens <= time && time < closes,
  );
  if (current.length === 0) return 'closed';
  return current.some(({ lastEntry }) => !lastEntry || time <= lastEntry) ? 'open' : 'pastLastEntry';
}

/** Only verified hours give a firm answer. Unverified ones can say "may be closed", but never "open". */
export function admissionAt(
  { status, periods }: Pick<Hours, 'status' | 'periods'>,
  day: PlainDate | null,
  minute: number,
): Admission {
  const date = day && addDays(day, dayOffset(minute));
  // Periods of one timetable add up (mornings and afternoons); different seasons and sources are rivals.
  const timetables = new Map<string, OpeningPeriod[]>();
  for (const period of periods.filter((candidate) => !date || mayApply(candidate, date))) {
    const season = date && (period.dates || period.season === 'all-year') ? 'current' : period.season;
    const key = `${season} ${status === 'verified' ? '' : period.sourceUrls.join()}`;
    timetables.set(key, [...(timetables.get(key) ?? []), period]);
  }
  const answers = [...timetables.values()].map((timetable) =>
    admissionBy(timetable, date, clockTime(minute)),
  );
  const refusal = answers.find((answer) => answer !== 'open');

  if (status === 'unknown' || answers.length === 0) return 'unknown';
  if (status === 'unverified') return refusal ? 'mayBeClosed' : 'unknown';
  if (!refusal) return 'open';
  return answers.includes('open') ? 'mayBeClosed' : refusal;
}
