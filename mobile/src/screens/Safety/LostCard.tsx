import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoFixNotice } from '../../components/NoFixNotice';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { usePosition, type Position } from '../../hooks/usePosition';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { FixDetails, FixQuality } from './FixDetails';
import { StayHelp } from './StayHelp';

function Whereabouts({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  switch (position.status) {
    case 'unasked':
      return (
        <>
          <Text color="secondary">{t('safety.lost.why')}</Text>
          <Button
            large
            kind="primary"
            icon="crosshairs-gps"
            label={t('safety.lost.show')}
            onPress={position.requestAccess}
          />
        </>
      );
    case 'off':
      return (
        <>
          <Notice icon="crosshairs-off" title={t('safety.lost.off')} detail={t('safety.lost.offDetail')} />
          <Button icon="open-in-new" label={t('common.openSettings')} onPress={links.openAppSettings} />
        </>
      );
    case 'searching':
      return <Notice tone="travel" icon="crosshairs-question" title={t('safety.lost.searching')} />;
    case 'no-fix':
      return <NoFixNotice />;
    case 'fresh':
    case 'stale':
      return <FixDetails fix={position.fix} now={position.now} />;
  }
}

export function LostCard(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  return (
    <Card
      title={t('safety.lost.title')}
      aside={position.fix && <FixQuality fix={position.fix} now={position.now} />}
    >
      <Whereabouts position={position} />
      <Boundary>
        <StayHelp position={position} />
      </Boundary>
    </Card>
  );
}
