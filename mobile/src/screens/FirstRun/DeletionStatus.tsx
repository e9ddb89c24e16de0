import { useState, type ReactNode } from 'react';
import { DeletionUpkeep } from '../../background/DeletionUpkeep';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { pendingDeletionsStore } from '../../stores/pendingDeletions';
import { useStored } from '../../stores/useStored';

/** After "Delete my data": sends the request from here, since the visitor may never go past First run again. */
export function DeletionStatus(): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useStored(pendingDeletionsStore, (ids) => ids.length > 0);
  const [wasWaiting] = useState(isWaiting);
  if (!wasWaiting) return null;
  if (!isWaiting) return <Notice tone="success" icon="check" title={t('privacy.deleted')} />;
  return (
    <>
      <DeletionUpkeep />
      <Notice icon="timer-sand" title={t('privacy.deletedHere')} detail={t('privacy.requestWaiting')} />
    </>
  );
}
