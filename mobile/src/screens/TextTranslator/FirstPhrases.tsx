import type { ReactNode } from 'react';
import { Heading } from '../../components/Heading';
import { PhraseRow } from '../../components/PhraseRow';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';

const OPENERS = ['speak-english', 'no-turkish', 'write-it-down'];

/** What most conversations start with, offered until something is typed. */
export function FirstPhrases(): ReactNode {
  const { t } = useTranslation();
  const phrases = useGuide().phrases.filter(({ id }) => OPENERS.includes(id));
  if (phrases.length === 0) return null;
  return (
    <>
      <Heading title={t('tools.phrases.title')} />
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} />
      ))}
    </>
  );
}
