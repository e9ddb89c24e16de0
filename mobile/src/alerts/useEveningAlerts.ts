import { comingEvenings } from '@periyol/shared/rules/balloons/eveningAlerts';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { rateOutlook } from '@periyol/shared/rules/balloons/outlook';
import { DAY_MS, MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import { sunTimes } from '@periyol/shared/rules/sun';
import { useFlagStatus } from '../balloons/useFlagStatus';
import { useOutlooks } from '../balloons/useOutlooks';
import type { ScheduledAlert } from '../device/notifications/types';
import { useMoment } from '../i18n/useMoment';
import { useTranslation } from '../i18n/useTranslation';

/** An alert's text is fixed when it is scheduled, so it says only what will still be true when it shows. */
export function useEveningAlerts(): ScheduledAlert[] {
  const { t } = useTranslation();
  const moment = useMoment();
  const { now, postedFor } = useFlagStatus({ refreshMs: 10 * MINUTE_MS });
  const { outlookFor } = useOutlooks();

  function textFor(morning: PlainDate, shownAt: Date): string {
    const posted = postedFor(morning);
    if (posted === 'mixed') return t('balloons.headline.mixedTomorrow');
    if (posted) return t(`balloons.headline.postedTomorrow.${posted}`);

    const outlook = outlookFor(morning);
    const rating = outlook && rateOutlook(outlook);
    if (!rating || shownAt.getTime() - Date.parse(outlook.fetchedAt) >= DAY_MS) {
      return t('alerts.invite', { sunrise: istanbulTime(sunTimes(morning).sunrise) });
    }
    const time = moment(new Date(outlook.fetchedAt), shownAt);
    return t('alerts.withOutlook', { time, rating: t(`balloons.outlook.rating.${rating}`) });
  }

  return comingEvenings(now).map(({ at, morning }) => ({
    at: at.getTime(),
    title: t('alerts.eveningTitle'),
    body: textFor(morning, at),
  }));
}
