import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFlagStatus } from '../balloons/useFlagStatus';
import { useFlagWords } from '../balloons/useFlagWords';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { FLAG_LOOKS } from './FlagPill';
import { ListRow } from './ListRow';

/** The headline of Balloons as one row, which opens that tab. */
export function FlagHeadline(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useFlagStatus();
  const words = useFlagWords();
  const { kind, posting } = status.headline;
  const isCurrent = posting && kind !== 'lastSeen' && kind !== 'wasPermitted';
  const caption = dotted(words.caption(status), status.query.problem && t('online.needsInternet'));

  return (
    <ListRow
      icon="airballoon"
      color={isCurrent ? FLAG_LOOKS[posting.flag].tone : undefined}
      title={words.title(status)}
      caption={caption || undefined}
      onPress={() => navigation.navigate('Tabs', { screen: 'Balloons' }, { pop: true })}
    />
  );
}
