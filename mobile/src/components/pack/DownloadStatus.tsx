import type { ReactNode } from 'react';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useIsOnline } from '../../api/useIsOnline';
import { useTranslation } from '../../i18n/useTranslation';
import { packDownloadOf, type DownloadState } from '../../pack/packDownload';
import { useServices } from '../../services/context';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { Progress } from '../Progress';
import { Text } from '../Text';
import { DownloadFailure } from './DownloadFailure';
import { useMegabytes } from './useMegabytes';

export function DownloadStatus({
  download,
}: {
  download: Exclude<DownloadState, { status: 'idle' }>;
}): ReactNode {
  const { t } = useTranslation();
  const megabytes = useMegabytes();
  const isOnline = useIsOnline();
  const { start, pause, cancel } = packDownloadOf(useServices());
  const { status, progress } = download;
  const { step = 'preparing', doneBytes = 0, totalBytes = 0 } = progress ?? {};
  const sizes = { done: megabytes(doneBytes), total: megabytes(totalBytes) };

  return (
    <>
      {(progress !== undefined || status === 'running') && (
        <>
          <Progress label={t('pack.title')} fraction={doneBytes / Math.max(totalBytes, 1)} />
          <Text variant="label">{t(status === 'running' ? `pack.${step}` : 'pack.stopped', sizes)}</Text>
        </>
      )}
      {status === 'failed' && isOnline && <DownloadFailure error={download.error} />}
      {status !== 'running' && !isOnline && (
        <OnlineNotice
          problem={{ code: 'offline' }}
          reason={status === 'failed' ? t('pack.willResume') : undefined}
        />
      )}
      <Cluster>
        {status === 'running' && <Button icon="pause" label={t('pack.pause')} onPress={pause} />}
        {status !== 'running' && isOnline && (
          <Button
            kind="primary"
            icon="download"
            label={t(status === 'paused' ? 'pack.resume' : 'common.tryAgain')}
            onPress={start}
          />
        )}
        <Button label={t('common.cancel')} onPress={cancel} />
      </Cluster>
    </>
  );
}
