import type { Posting } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { dotted } from '../i18n/dotted';
import { useMoment } from '../i18n/useMoment';
import { useTranslation } from '../i18n/useTranslation';
import type { FlagStatus } from './useFlagStatus';

interface FlagWords {
  title: (status: FlagStatus) => string;
  /** The headline's window, posting time and last check, as far as they are known. */
  caption: (status: FlagStatus) => string;
  times: (posting: Posting) => string;
}

export function useFlagWords(): FlagWords {
  const { t } = useTranslation();
  const moment = useMoment();
  const times: FlagWords['times'] = ({ validFrom, validUntil, postedAt }) =>
    `${istanbulTime(validFrom)}–${istanbulTime(validUntil)} · ${t('balloons.posted', { time: moment(postedAt) })}`;

  return {
    times,
    title({ headline, checkedAt, query }) {
      if (query.isLoading) return t('balloons.headline.loading');
      switch (headline.kind) {
        case 'postedToday':
        case 'postedTomorrow':
          return t(`balloons.headline.${headline.kind}.${headline.posting.flag}`);
        case 'lastSeen':
          return t('balloons.headline.lastSeen', { time: moment(checkedAt ?? headline.posting.postedAt) });
        case 'wasPermitted':
          return t('balloons.headline.wasPermitted', { time: istanbulTime(headline.posting.validUntil) });
        default:
          return t(`balloons.headline.${headline.kind}`);
      }
    },
    caption: ({ headline, checkedAt }) =>
      dotted(
        headline.kind === 'pending' && t('balloons.usuallyPosted'),
        headline.posting && times(headline.posting),
        checkedAt && t('balloons.checked', { time: moment(checkedAt) }),
      ),
  };
}
