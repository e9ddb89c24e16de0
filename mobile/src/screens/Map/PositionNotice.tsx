import type { ReactNode } from 'react';
import { distanceKm, GOREME, isInGuideArea } from '@periyol/shared/rules/geo';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { NoFixNotice } from '../../components/NoFixNotice';
import { Notice } from '../../components/Notice';
import { useLinks } from '../../hooks/useLinks';
import type { Position } from '../../hooks/usePosition';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Says why there is no live dot, and what to do about it. */
export function PositionNotice({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  switch (position.status) {
    case 'unasked': {
      const action = { label: t('safety.lost.show'), onPress: position.requestAccess };
      return <Notice tone="travel" icon="crosshairs-gps" title={t('map.position.invite')} action={action} />;
    }
    case 'off': {
      const action = { label: t('common.openSettings'), onPress: links.openAppSettings };
      return <Notice icon="crosshairs-off" title={t('safety.lost.off')} action={action} />;
    }
    case 'searching':
      return <Notice tone="secondary" icon="crosshairs-question" title={t('safety.lost.searching')} />;
    case 'no-fix':
      return <NoFixNotice />;
    case 'stale': {
      const { at } = position.fix;
      return (
        <Notice
          icon="history"
          title={t('safety.lost.lastKnown', { time: istanbulTime(at), age: format.age(at, position.now) })}
        />
      );
    }
    case 'fresh': {
      const distance = format.distance(distanceKm(position.fix, GOREME));
      return (
        !isInGuideArea(position.fix) && (
          <Notice tone="secondary" icon="earth" title={t('map.position.far', { distance })} />
        )
      );
    }
  }
}
