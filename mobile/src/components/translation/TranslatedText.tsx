import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLinks } from '../../hooks/useLinks';
import { useSpeak } from '../../hooks/useSpeak';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { Text } from '../Text';

const LONG_TEXT = 160;

/** A translation with what can be done with it, for the inside of a card. */
export function TranslatedText({
  job: { translation, sourceText, targetLang },
}: {
  job: TranslationJob;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useLinks();
  const speak = useSpeak();
  if (!translation) return null;
  return (
    <>
      <Text selectable variant={translation.length > LONG_TEXT ? 'prose' : 'section'} language={targetLang}>
        {translation}
      </Text>
      <Text variant="small" color="secondary">
        {t('tools.byMachine')}
      </Text>
      <Cluster>
        <Button
          icon="volume-high"
          label={t('common.listen')}
          onPress={() => speak(translation, targetLang)}
        />
        <Button icon="content-copy" label={t('tools.copy')} onPress={() => links.copy(translation)} />
        {targetLang === 'tr' && (
          <Button
            icon="arrow-expand"
            label={t('common.showThis')}
            onPress={() => navigation.navigate('ShowTurkish', { turkish: translation, meaning: sourceText })}
          />
        )}
      </Cluster>
    </>
  );
}
