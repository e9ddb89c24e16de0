import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Bubble } from '../../components/Conversation';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Working } from '../../components/Working';
import { useSpeak } from '../../hooks/useSpeak';
import { useTranslation } from '../../i18n/useTranslation';
import { SPEAKER_PASTELS, useStyles } from './styles';
import type { SpokenTurn } from './useInterpreter';

interface Props {
  turn: SpokenTurn;
  isAwaited: boolean;
  canRetry: boolean;
  onRetry: () => void;
}

export function TurnBubble({ turn, isAwaited, canRetry, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const speak = useSpeak();
  const { speaker, utterance, translation } = turn;
  return (
    <Bubble side={speaker} fill={SPEAKER_PASTELS[speaker]} style={translation !== undefined && styles.turn}>
      <View style={styles.words}>
        <Text color="secondary" language={utterance.sourceLang}>
          {utterance.sourceText}
        </Text>
        {isAwaited && <Working label={t('tools.translating')} />}
        {!isAwaited && translation === undefined && (
          <Button
            kind="plain"
            icon="refresh"
            label={t('common.tryAgain')}
            disabled={!canRetry}
            onPress={onRetry}
          />
        )}
        {translation !== undefined && (
          <Text selectable variant="section" language={utterance.targetLang}>
            {translation}
          </Text>
        )}
      </View>
      {translation !== undefined && (
        <IconButton
          icon="volume-high"
          color="accent"
          label={t('common.listenTo', { text: translation })}
          onPress={() => speak(translation, utterance.targetLang)}
        />
      )}
    </Bubble>
  );
}
