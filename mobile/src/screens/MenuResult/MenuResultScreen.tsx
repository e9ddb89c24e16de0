import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { translationsStore } from '../../stores/translations';
import { useStored } from '../../stores/useStored';
import { ScanResult } from './ScanResult';

export function MenuResultScreen({ route: { params } }: ScreenProps<'MenuResult'>): ReactNode {
  const { t } = useTranslation();
  const job = useStored(translationsStore, (jobs) => jobs.find(({ id }) => id === params.id));
  return (
    <Screen title={t('tools.menu.title')} scroll={false}>
      {job ? (
        <ScanResult job={job} fromPhoto={params.fromPhoto} />
      ) : (
        <EmptyState icon="history" message={t('tools.history.deleted')} />
      )}
    </Screen>
  );
}
