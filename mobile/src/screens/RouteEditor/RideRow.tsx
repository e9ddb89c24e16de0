import type { Ride } from '@periyol/shared/rules/planner/transitService';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

export function RideRow({ ride: { link, from, to, sourceDate } }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      title={dotted(t(`guide.category.${link.mode}`), t('planner.fromTo', { from, to }))}
      caption={dotted(
        link.frequency?.text,
        t('planner.source', { date: format.sourceDate(sourceDate) }),
        link.timetableStatus !== 'verified' && t('guide.unverified'),
      )}
      onPress={() => navigation.navigate('TransportLink', { id: link.id })}
    />
  );
}
