import { minuteOfDay } from './dayClock';
import { admissionAt } from './openOnArrival';
import type { PlainDate } from '../plainDate';
import type { Visit } from './visits';

export type StopWarning =
  | 'bookingMissed'
  | 'closed'
  | 'pastLastEntry'
  | 'mayBeClosed'
  | 'closureNotice'
  | 'hoursUnverified'
  | 'endsAfterDark'
  | 'afterSunset'
  | 'trailEndUnknown'
  | 'leftGuide';

interface Circumstances {
  date: PlainDate | null;
  arrival: number;
  departure: number;
  sunset: number | null;
  isSunsetStop: boolean;
}

function placeWarning({ place }: Visit, { date, arrival }: Circumstances): StopWarning | false {
  if (!place) return false;
  const { closure, hours, openGround } = place;
  if (closure && (!date || ((closure.from ?? date) <= date && date <= (closure.until ?? date)))) {
    return 'closureNotice';
  }
  const admission = admissionAt(hours, date, arrival);
  if (admission === 'unknown') return !openGround && 'hoursUnverified';
  return admission !== 'open' && admission;
}

export function stopWarnings(visit: Visit, circumstances: Circumstances): StopWarning[] {
  const { stop, inGuide, entry, exit } = visit;
  const { arrival, departure, isSunsetStop } = circumstances;
  const sunset = circumstances.sunset ?? Infinity;
  const warnings: (StopWarning | false)[] = [
    stop.kind === 'booking' && arrival > minuteOfDay(stop.time) && 'bookingMissed',
    placeWarning(visit, circumstances),
    stop.kind === 'trail' && departure > sunset && 'endsAfterDark',
    isSunsetStop && arrival > sunset && 'afterSunset',
    stop.kind === 'trail' && inGuide && !(entry && exit) && 'trailEndUnknown',
    (stop.kind === 'place' || stop.kind === 'trail') && !inGuide && 'leftGuide',
  ];
  return warnings.filter((warning) => warning !== false);
}
