import { readScan } from '@periyol/shared/rules/menu/menuScan';
import { MAX_TRANSLATION_CHARACTERS } from '@periyol/shared/rules/toolLimits';
import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CountedField, isSendable } from '../../components/CountedField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { TYPE_SCALE } from '../../theme/tokens';
import { useSaveJob } from '../../translation/useSaveJob';
import { ScannedPhoto } from './ScannedPhoto';

const FEWEST_ROWS = 6;

export function MenuReviewScreen({
  navigation,
  route: { params: scan },
}: ScreenProps<'MenuReview'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const save = useSaveJob();
  const [draft, setDraft] = useDraft('menu');
  const [text, setText] = useState(draft);
  const [saved, setSaved] = useState<TranslationJob>();
  const rows = Math.max(FEWEST_ROWS, text.split('\n').length + 2);

  const edit = (next: string): void => {
    setText(next);
    setDraft(next);
  };
  // Coming back with the text unchanged keeps the result, and the prices corrected in it.
  const translate = (): void => {
    const job =
      saved?.sourceText === text.trim()
        ? saved
        : save({ ...saved, ...readScan(text), sourceLang: 'tr', targetLang: language });
    setSaved(job);
    setDraft('');
    navigation.navigate('MenuResult', { id: job.id, fromPhoto: scan !== undefined });
  };

  return (
    <Screen
      title={t('tools.review.title')}
      footer={
        <Button
          large
          kind="primary"
          label={t('tools.translate')}
          disabled={!isSendable(text, MAX_TRANSLATION_CHARACTERS)}
          onPress={translate}
        />
      }
    >
      {scan && <ScannedPhoto uri={scan.photoUri} />}
      {scan && scan.unpairedPrices.length > 0 && (
        <Notice
          icon="help-circle-outline"
          title={t('tools.review.unpaired')}
          detail={scan.unpairedPrices.join(' · ')}
        />
      )}
      <CountedField
        label={t('tools.review.lines')}
        placeholder="Testi kebabı 650 TL"
        language="tr"
        autoCorrect={false}
        spellCheck={false}
        limit={MAX_TRANSLATION_CHARACTERS}
        value={text}
        onChangeText={edit}
        style={{ minHeight: rows * TYPE_SCALE.prose.lineHeight }}
      />
    </Screen>
  );
}
