import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Bubble } from '../../components/Conversation';
import { EntryTile } from '../../components/EntryTile';
import { Grid } from '../../components/Grid';
import { Text } from '../../components/Text';
import { Working } from '../../components/Working';
import { useListing } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ChatTurn } from '../../stores/aiChat';

/** A question and its answer, which is missing while it is awaited. */
export const Exchange = memo(function Exchange({
  message,
  reply,
}: {
  message: string;
  reply?: ChatTurn;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listing = useListing();
  // The backend's edition can be newer than the phone's, so only entries that open here get a card.
  const cards = (reply?.entries ?? []).flatMap(
    (cited) => listing.find(({ collection, id }) => collection === cited.collection && id === cited.id) ?? [],
  );
  return (
    <>
      <Bubble side="end" fill="peach">
        <Text variant="prose">{message}</Text>
      </Bubble>
      {reply?.referrals.includes('safety') && (
        <Button
          kind="danger"
          icon="lifebuoy"
          label={t('tools.ai.safety')}
          onPress={() => navigation.navigate('Safety')}
        />
      )}
      <Bubble side="start" fill="card">
        {reply ? (
          <Text selectable variant="prose">
            {reply.answer}
          </Text>
        ) : (
          <Working label={t('tools.ai.thinking')} />
        )}
      </Bubble>
      {reply?.referrals.includes('balloons') && (
        <Button
          icon="airballoon-outline"
          label={t('tools.ai.balloons')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Balloons' }, { pop: true })}
        />
      )}
      {cards.length > 0 && (
        <Grid>
          {cards.map((entry) => (
            <EntryTile key={`${entry.collection}/${entry.id}`} entry={entry} />
          ))}
        </Grid>
      )}
    </>
  );
});
