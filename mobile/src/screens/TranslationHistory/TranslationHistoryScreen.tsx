import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SavedJob } from '../../components/translation/SavedJob';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { MAX_SAVED_TRANSLATIONS, translationsStore } from '../../stores/translations';
import { useStored, useStoreUpdate } from '../../stores/useStored';

export function TranslationHistoryScreen({ navigation }: ScreenProps<'TranslationHistory'>): ReactNode {
  const { t } = useTranslation();
  const jobs = useStored(translationsStore);
  const update = useStoreUpdate(translationsStore);
  const question = useSheet();
  return (
    <Screen title={t('tools.history.title')}>
      {jobs.length === 0 ? (
        <EmptyState
          icon="history"
          message={t('tools.history.empty')}
          action={{ label: t('tools.menu.title'), onPress: () => navigation.navigate('MenuTranslator') }}
        />
      ) : (
        <>
          <Text variant="small" color="secondary">
            {t('tools.history.kept', { limit: MAX_SAVED_TRANSLATIONS })}
          </Text>
          {jobs.map((job) => (
            <SavedJob key={job.id} job={job} />
          ))}
          <Button kind="danger" label={t('tools.history.clear')} onPress={() => question.show()} />
        </>
      )}
      <ConfirmSheet
        {...question.control}
        destructive
        title={t('tools.history.clear')}
        message={t('tools.history.clearMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => void update(() => [])}
      />
    </Screen>
  );
}
