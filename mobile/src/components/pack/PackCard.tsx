import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { useInstalledPack } from '../../pack/installedPack';
import { packDownloadOf } from '../../pack/packDownload';
import { usePackOffer } from '../../pack/usePackOffer';
import { useResumeDownload } from '../../pack/useResumeDownload';
import { useServices } from '../../services/context';
import { Button } from '../Button';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { DeletePackButton } from './DeletePackButton';
import { DownloadStatus } from './DownloadStatus';
import { InstalledFacts } from './InstalledFacts';
import { PackBanner } from './PackBanner';
import { useMegabytes } from './useMegabytes';

/** Offers, follows and manages the offline pack. In Explore it shows only while there is something to get. */
export function PackCard({ placement }: { placement: 'firstRun' | 'settings' | 'explore' }): ReactNode {
  const { t } = useTranslation();
  const megabytes = useMegabytes();
  const { state, start } = packDownloadOf(useServices());
  const download = useStore(state);
  const pack = useInstalledPack();
  const { offer, problem, check } = usePackOffer();
  useResumeDownload();

  const isOffered = typeof offer === 'object';
  const getButton = isOffered && !problem && (
    <Button
      kind={placement === 'firstRun' ? 'outlined' : 'primary'}
      icon="download"
      label={t(pack ? 'pack.update' : 'pack.download', { size: megabytes(offer.downloadBytes) })}
      onPress={start}
    />
  );

  if (placement === 'explore' && download.status === 'idle') {
    return (
      getButton && (
        <PackBanner
          title={t(pack ? 'pack.updateAvailable' : 'pack.invitation')}
          detail={t(pack ? 'pack.updateContents' : 'pack.contents')}
        >
          {getButton}
        </PackBanner>
      )
    );
  }

  const tag = isOffered ? (
    <Tag tone="accent" icon="update" label={t('pack.updateAvailable')} />
  ) : (
    <Tag tone="success" icon="check" label={t('pack.ready')} />
  );
  return (
    <Card title={t('pack.title')} aside={pack && download.status === 'idle' && tag}>
      {pack ? (
        <InstalledFacts manifest={pack.manifest} />
      ) : (
        <Text color="secondary">{t('pack.contents')}</Text>
      )}
      {download.status === 'idle' ? (
        <>
          {getButton}
          {!pack && !offer && !problem && <Button busy label={t('pack.checking')} />}
          {(!pack || isOffered) && <OnlineNotice problem={problem} onRetry={check} />}
          {pack && placement === 'settings' && <DeletePackButton />}
        </>
      ) : (
        <DownloadStatus download={download} />
      )}
      {!pack && placement === 'firstRun' && (
        <Text variant="small" color="secondary">
          {t(download.status === 'running' ? 'pack.goOn' : 'pack.later')}
        </Text>
      )}
    </Card>
  );
}
