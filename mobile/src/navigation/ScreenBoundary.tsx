import type { ReactElement, ReactNode } from 'react';
import { EmergencyButton } from '../components/EmergencyButton';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Spinner } from '../components/Spinner';
import { useTranslation } from '../i18n/useTranslation';
import { Boundary } from '../loading/Boundary';

export function CrashNotice({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.detail')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
      <EmergencyButton />
    </>
  );
}

/** A navigator's `screenLayout`: a screen that is loading or has crashed keeps its header, and a way to call 112. */
export function screenBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <Boundary
      loading={
        <Screen title="">
          <Spinner />
        </Screen>
      }
      failed={(retry) => (
        <Screen title="Periyol">
          <CrashNotice retry={retry} />
        </Screen>
      )}
    >
      {children}
    </Boundary>
  );
}
