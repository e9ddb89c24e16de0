import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AdviceCard } from '../../components/AdviceCard';
import { Tile } from '../../components/Tile';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ListName } from './lists';

/** What holds for a whole list, rather than for one entry in it. */
export function ListAdvice({ list }: { list: ListName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { passes } = useGuide();
  if (list === 'trails') return <AdviceCard topic="hiking" />;
  if (list === 'transport') return <AdviceCard topic="transport" />;
  if (list !== 'museums') return null;
  return (
    <>
      {passes.map(({ id, names }) => (
        <Tile
          key={id}
          pastel="peach"
          icon="card-account-details-outline"
          title={names}
          caption={t('guide.pass.about')}
          onPress={() => navigation.navigate('MuseumPass', { id })}
        />
      ))}
      <AdviceCard topic="museums" />
    </>
  );
}
