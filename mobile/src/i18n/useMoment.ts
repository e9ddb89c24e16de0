import { istanbulDate, istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { useServices } from '../services/context';
import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

/** Words an instant in Istanbul time: "06:52", or "8 Nov, 12:11" on any day but the one it is read on. */
export function useMoment(): (instant: Date, readAt?: Date) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  return (instant, readAt = clock.now()) => {
    const [date, time] = [istanbulDate(instant), istanbulTime(instant)];
    return date === istanbulDate(readAt) ? time : t('online.dateAndTime', { date: format.date(date), time });
  };
}
