import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../components/ListRow';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { stayStore } from '../stores/stay';
import { useStored } from '../stores/useStored';
import { useWording } from './useWording';

export function StayRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const stay = useStored(stayStore);
  return (
    <>
      <ListRow
        icon="bed-outline"
        title={t('planner.stay.title')}
        caption={
          stay ? dotted(stay.name, wording.dates([stay.checkIn, stay.checkOut])) : t('planner.stay.invite')
        }
        onPress={() => navigation.navigate('Stay')}
      />
      {stay && (
        <ListRow
          icon="taxi"
          title={t('planner.stay.takeMe')}
          onPress={() => navigation.navigate('TakeMeHere')}
        />
      )}
    </>
  );
}
