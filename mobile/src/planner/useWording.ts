import { clockTime, dayOffset } from '@periyol/shared/rules/planner/dayClock';
import type { DaySchedule, Leg, TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import type { PlainDate } from '@periyol/shared/rules/plainDate';
import { dotted } from '../i18n/dotted';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';

interface Wording {
  time: (minute: number) => string;
  span: (visit: TimedVisit) => string;
  day: (dayIndex: number, date?: PlainDate | null) => string;
  dates: (dates: (PlainDate | null | undefined)[]) => string;
  leg: (leg: Pick<Leg, 'minutes' | 'isRoadTime'>) => string;
  stops: (days: DaySchedule[]) => string;
  totals: (days: DaySchedule[]) => [visit: string, travel: string];
}

/** The phrases that the planner's screens and its shared text have in common. */
export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const time = (minute: number): string =>
    clockTime(minute) + (dayOffset(minute) > 0 ? ` (+${dayOffset(minute)})` : '');
  const total = (days: DaySchedule[], part: 'visitMinutes' | 'travelMinutes'): string =>
    format.duration(days.reduce((sum, day) => sum + day[part], 0));

  return {
    time,
    span: ({ arrival, departure }) => `${time(arrival)}–${time(departure)}`,
    day: (dayIndex, date) => dotted(t('planner.day', { number: dayIndex + 1 }), date && format.date(date)),
    dates: (dates) => [...new Set(dates)].flatMap((date) => (date ? format.date(date) : [])).join(' – '),
    leg: ({ minutes, isRoadTime }) =>
      t(isRoadTime ? 'planner.leg.byRoad' : 'planner.leg.estimate', { duration: format.duration(minutes) }),
    stops: (days) => t('planner.stops', { count: days.flatMap(({ visits }) => visits).length }),
    totals: (days) => [
      t('planner.visitTotal', { duration: total(days, 'visitMinutes') }),
      t('planner.travelTotal', { duration: total(days, 'travelMinutes') }),
    ],
  };
}
