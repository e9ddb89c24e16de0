import { LANGUAGE_NAMES } from '@periyol/shared/rules/languages';
import { MAX_TRANSLATION_CHARACTERS } from '@periyol/shared/rules/toolLimits';
import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountedField, isSendable } from '../../components/CountedField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LanguagePairPicker } from '../../components/translation/LanguagePairPicker';
import { OfflineHelp } from '../../components/translation/OfflineHelp';
import { TranslatedText } from '../../components/translation/TranslatedText';
import { useDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { useLanguagePair } from '../../translation/useLanguagePair';
import { useTranslateText } from '../../translation/useTranslateText';
import { FirstPhrases } from './FirstPhrases';

export function TextTranslatorScreen(): ReactNode {
  const { t } = useTranslation();
  const [pair, setPair] = useLanguagePair();
  const [text, setText] = useDraft('text');
  const [latest, setLatest] = useState<TranslationJob>();
  const { run, isRunning, isOffline, problem } = useTranslateText('text');
  // A translation is never shown under words, or a language, that it is not a translation of.
  const result =
    latest?.sourceText === text.trim() && latest.targetLang === pair.targetLang ? latest : undefined;
  const canSend = isSendable(text, MAX_TRANSLATION_CHARACTERS);

  const translate = (): void => {
    Keyboard.dismiss();
    void run({ ...pair, sourceText: text.trim() }).then(setLatest);
  };

  return (
    <Screen
      title={t('tools.text.title')}
      footer={
        <Button
          large
          kind="primary"
          label={t('tools.translate')}
          busy={isRunning}
          disabled={isOffline || !canSend}
          onPress={translate}
        />
      }
    >
      <LanguagePairPicker
        pair={pair}
        labels={{ sourceLang: t('tools.text.from'), targetLang: t('tools.text.to') }}
        onChange={setPair}
        onSwap={() => setText(result?.translation ?? text)}
      />
      <CountedField
        label={t('tools.text.label')}
        language={pair.sourceLang}
        limit={MAX_TRANSLATION_CHARACTERS}
        value={text}
        onChangeText={setText}
      />
      <OnlineNotice problem={problem} onRetry={canSend ? translate : undefined} />
      {isOffline && <OfflineHelp />}
      {text === '' && (
        <Boundary>
          <FirstPhrases />
        </Boundary>
      )}
      {result && (
        <Card aria-live="polite">
          <Text variant="caption" color="accent" language={result.targetLang}>
            {LANGUAGE_NAMES[result.targetLang]}
          </Text>
          <TranslatedText job={result} />
        </Card>
      )}
    </Screen>
  );
}
