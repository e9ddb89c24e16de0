import { lostMessageForStay } from '@periyol/shared/rules/planner/stayMessage';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import type { Position } from '../../hooks/usePosition';
import { useTranslation } from '../../i18n/useTranslation';
import { stayStore } from '../../stores/stay';
import { useStored } from '../../stores/useStored';

function smsLink(phone: string, text: string): string {
  return `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}

export function StayHelp({ position: { fix, now } }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useLinks();
  const stay = useStored(stayStore);
  if (!stay) return null;

  const { name, phone } = stay;
  return (
    <>
      <Text variant="row">{name}</Text>
      {phone === '' ? (
        <ListRow
          icon="phone-plus-outline"
          title={t('planner.stay.addPhone')}
          onPress={() => navigation.navigate('Stay')}
        />
      ) : (
        <ListRow icon="phone" title={t('planner.stay.call')} onPress={() => links.open(`tel:${phone}`)} />
      )}
      {phone !== '' && fix && (
        <ListRow
          icon="message-text-outline"
          title={t('planner.stay.text')}
          caption={t('planner.stay.textHint')}
          onPress={() => links.open(smsLink(phone, lostMessageForStay(fix, now)))}
        />
      )}
      <ListRow
        icon="taxi"
        title={t('planner.stay.takeMe')}
        onPress={() => navigation.navigate('TakeMeHere')}
      />
    </>
  );
}
