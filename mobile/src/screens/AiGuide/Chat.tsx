import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Conversation } from '../../components/Conversation';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { Composer } from './Composer';
import { Exchange } from './Exchange';
import { useStyles } from './styles';
import { useGuideChat } from './useGuideChat';

const SUGGESTIONS = [
  ['sunset', 'weather-sunset'],
  ['underground', 'stairs-down'],
  ['food', 'silverware-fork-knife'],
] as const;

export function Chat(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const toast = useToast();
  const [draft, setDraft] = useDraft('question');
  const { turns, awaited, remaining, canAsk, problem, ask, setTurns } = useGuideChat();

  const send = async (question: string): Promise<void> => {
    Keyboard.dismiss();
    if (question === draft) setDraft('');
    if (!(await ask(question.trim()))) setDraft(draft || question);
  };
  const clear = (): void => {
    setTurns(() => []);
    const undo = (): void => setTurns((newer) => [...turns, ...newer]);
    toast({ message: t('tools.ai.cleared'), action: { label: t('common.undo'), onPress: undo } });
  };

  const footer = (
    <>
      <OnlineNotice problem={problem} />
      <Composer
        text={draft}
        remaining={remaining}
        canAsk={canAsk}
        isWaiting={awaited !== null}
        onChange={setDraft}
        onSend={() => void send(draft)}
      />
    </>
  );

  return (
    <Screen title={t('tools.ai.title')} scroll={false} footer={footer}>
      <Conversation>
        {turns.length === 0 && awaited === null && (
          <>
            <EmptyState icon="creation-outline" title={t('tools.ai.caption')} message={t('tools.ai.intro')} />
            <Card style={styles.suggestions}>
              {SUGGESTIONS.map(([name, icon]) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`tools.ai.suggestion.${name}`)}
                  disabled={!canAsk}
                  onPress={() => void send(t(`tools.ai.suggestion.${name}`))}
                />
              ))}
            </Card>
          </>
        )}
        {turns.length > 0 && <Button kind="plain" label={t('tools.ai.clear')} onPress={clear} />}
        {turns.map((turn) => (
          <Exchange key={turn.id} message={turn.message} reply={turn} />
        ))}
        {awaited !== null && <Exchange message={awaited} />}
      </Conversation>
    </Screen>
  );
}
