import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Bubble, Conversation } from '../../components/Conversation';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LanguagePairPicker } from '../../components/translation/LanguagePairPicker';
import { OfflineHelp } from '../../components/translation/OfflineHelp';
import { useLinks } from '../../hooks/useLinks';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { reversed, useLanguagePair } from '../../translation/useLanguagePair';
import { SPEAKER_PASTELS, useStyles, type Speaker } from './styles';
import { TalkButton } from './TalkButton';
import { TurnBubble } from './TurnBubble';
import { TypingSheet } from './TypingSheet';
import { useInterpreter } from './useInterpreter';
import { useMicrophone } from './useMicrophone';

export function VoiceTranslatorScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const links = useLinks();
  const [pair, setPair] = useLanguagePair();
  const pairs = { start: pair, end: reversed(pair) };
  const { turns, awaited, isOffline, problem, say, retry } = useInterpreter();
  const sayAs = (speaker: Speaker, sourceText: string): void =>
    say(speaker, { ...pairs[speaker], sourceText });
  const { access, live, fault, allow, start, stop } = useMicrophone(sayAs);
  const { subject: typist = 'start', control, show } = useSheet<Speaker>();

  const talkButton = (speaker: Speaker): ReactNode => (
    <TalkButton
      speaker={speaker}
      language={pairs[speaker].sourceLang}
      canListen={access === 'granted' || access === 'checking'}
      isListening={live?.speaker === speaker}
      disabled={access === 'checking' || isOffline || awaited !== null || live !== null}
      onStart={() => start(speaker, pairs[speaker].sourceLang)}
      onStop={stop}
      onType={() => show(speaker)}
    />
  );
  const footer = (
    <View style={styles.speakers}>
      {talkButton('start')}
      {talkButton('end')}
    </View>
  );

  return (
    <Screen title={t('tools.voice.title')} scroll={false} footer={footer}>
      <View style={styles.pickers}>
        <LanguagePairPicker
          pair={pair}
          labels={{ sourceLang: t('tools.voice.you'), targetLang: t('tools.voice.they') }}
          onChange={setPair}
        />
      </View>
      <Conversation>
        {access === 'unasked' && !isOffline && (
          <Card title={t('tools.voice.beforeTitle')}>
            <Text variant="prose">{t('tools.voice.before')}</Text>
            <Button large kind="primary" icon="microphone" label={t('tools.continue')} onPress={allow} />
          </Card>
        )}
        {access === 'granted' && turns.length === 0 && !live && !problem && !fault && (
          <EmptyState icon="forum-outline" message={t('tools.voice.empty')} />
        )}
        {turns.map((turn, index) => (
          <TurnBubble
            key={index}
            turn={turn}
            isAwaited={turn === awaited}
            canRetry={!isOffline && !awaited}
            onRetry={() => retry(turn)}
          />
        ))}
        {fault && (access === 'granted' || turns.length === 0) && (
          <Notice
            icon="microphone-off"
            title={t(`tools.voice.fault.${fault}`)}
            action={
              fault === 'denied'
                ? { label: t('common.openSettings'), onPress: links.openAppSettings }
                : undefined
            }
          />
        )}
        {problem && (
          <>
            <OnlineNotice problem={problem} />
            {isOffline && <OfflineHelp />}
          </>
        )}
        {live && (
          <Bubble side={live.speaker} fill={SPEAKER_PASTELS[live.speaker]}>
            <Text variant="row" language={live.words ? pairs[live.speaker].sourceLang : undefined}>
              {live.words || t('tools.voice.listening')}
            </Text>
          </Bubble>
        )}
      </Conversation>
      <TypingSheet {...control} language={pairs[typist].sourceLang} onSend={(text) => sayAs(typist, text)} />
    </Screen>
  );
}
