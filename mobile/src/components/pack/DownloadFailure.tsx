import { ApiError } from '@periyol/shared/client/apiError';
import type { ReactNode } from 'react';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { PackError } from '../../pack/PackError';
import { Notice } from '../Notice';
import { useMegabytes } from './useMegabytes';

export function DownloadFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const megabytes = useMegabytes();
  if (error instanceof ApiError) return <OnlineNotice problem={error} />;

  // Anything else came from the phone's disk.
  const { fault, lackingBytes } = error instanceof PackError ? error : new PackError('notSaved');
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t(`pack.${fault}.title`)}
      detail={t(`pack.${fault}.detail`, { size: megabytes(lackingBytes) })}
    />
  );
}
