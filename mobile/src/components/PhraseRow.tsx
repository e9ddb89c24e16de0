import { useNavigation } from '@react-navigation/native';
import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { Phrase } from '@periyol/shared/schemas/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSpeak } from '../hooks/useSpeak';
import { useTranslation } from '../i18n/useTranslation';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

/** A tap speaks the phrase and shows it large, since a silenced phone says nothing. The speaker only speaks. */
export function PhraseRow({ phrase }: { phrase: Localized<Phrase> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speak = useSpeak();
  const { turkish, translations: meaning, pronunciation, partlyEnglish } = phrase;
  const show = (): void => {
    speak(turkish);
    navigation.navigate('ShowTurkish', { turkish, meaning, pronunciation });
  };
  return (
    <Card style={styles.card}>
      <Tap depth={0.015} accessibilityHint={t('common.showLarge')} onPress={show} style={styles.words}>
        <Text variant="row" language="tr">
          {turkish}
        </Text>
        {meaning !== turkish && (
          <Text color="secondary">{partlyEnglish ? t('common.inEnglish', { text: meaning }) : meaning}</Text>
        )}
        {meaning !== turkish && (
          <Text variant="small" color="accent" language="en">
            {pronunciation}
          </Text>
        )}
      </Tap>
      <IconButton
        icon="volume-high"
        color="accent"
        label={t('common.listenTo', { text: turkish })}
        onPress={() => speak(turkish)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: 6 },
  words: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 10 },
});
