import { LANGUAGE_NAMES, type Language } from '@periyol/shared/rules/languages';
import { MAX_TRANSLATION_CHARACTERS } from '@periyol/shared/rules/toolLimits';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CountedField, isSendable } from '../../components/CountedField';
import { Sheet, type SheetControl } from '../../components/Sheet';
import { useDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';

interface Props extends SheetControl {
  language: Language;
  onSend: (text: string) => void;
}

export function TypingSheet({ language, onSend, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useDraft('voice');
  const send = (): void => {
    sheet.onClose();
    onSend(text.trim());
    setText('');
  };
  return (
    <Sheet {...sheet} title={LANGUAGE_NAMES[language]}>
      <CountedField
        autoFocus
        label={t('tools.text.label')}
        language={language}
        limit={MAX_TRANSLATION_CHARACTERS}
        value={text}
        onChangeText={setText}
      />
      <Button
        large
        kind="primary"
        label={t('tools.translate')}
        disabled={!isSendable(text, MAX_TRANSLATION_CHARACTERS)}
        onPress={send}
      />
    </Sheet>
  );
}
