import type { ReactNode } from 'react';
import { AdviceCard } from '../../components/AdviceCard';
import { EmergencyButton } from '../../components/EmergencyButton';
import { Heading } from '../../components/Heading';
import { PhraseRow } from '../../components/PhraseRow';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { BelowFold } from '../../loading/BelowFold';
import { Boundary } from '../../loading/Boundary';
import { LostCard } from './LostCard';
import { Notice } from '../../components/Notice';

function HelpPhrases(): ReactNode {
  const { t } = useTranslation();
  const phrases = useGuide().phrases.filter(({ category }) => category === 'help');
  return (
    <>
      <Heading title={t('safety.helpPhrases')} />
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} />
      ))}
    </>
  );
}

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const failed = (retry: () => void): ReactNode => (
    <Notice
      tone="danger"
      title={t('common.crash.title')}
      action={{ label: t('common.tryAgain'), onPress: retry }}
    />
  );
  return (
    <Screen title={t('safety.title')}>
      <EmergencyButton />
      <Boundary loading={<Spinner />} failed={failed}>
        <LostCard />
      </Boundary>
      <BelowFold>
        <Boundary failed={failed}>
          <HelpPhrases />
          <AdviceCard topic="safety" />
        </Boundary>
      </BelowFold>
    </Screen>
  );
}
