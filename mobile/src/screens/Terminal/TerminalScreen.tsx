import type { ReactNode } from 'react';
import { Cluster } from '../../components/Cluster';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { GoodToKnow } from '../../components/entry/GoodToKnow';
import { DirectionsButton } from '../../components/entry/SiteActions';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function TerminalScreen({ route }: ScreenProps<'Terminal'>): ReactNode {
  const { t } = useTranslation();
  const terminal = useGuide().terminals.find(({ id }) => id === route.params.id);
  if (!terminal) return <EntryGone />;
  return (
    <EntryPage
      title={t('explore.list.transport')}
      eyebrow={[t(`guide.category.${terminal.category}`)]}
      entry={terminal}
    >
      <Cluster>
        <DirectionsButton name={terminal.names} to={terminal} roughPin={terminal.category === 'airport'} />
      </Cluster>
      <Text variant="prose">{terminal.description}</Text>
      <GoodToKnow notes={terminal.accessNotes} />
    </EntryPage>
  );
}
