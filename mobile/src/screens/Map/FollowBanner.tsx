import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TrailProgress } from '@periyol/shared/rules/map/trailProgress';
import { Notice } from '../../components/Notice';
import type { Position } from '../../hooks/usePosition';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { PositionNotice } from './PositionNotice';
import { useStyles } from './styles';

interface Props {
  progress: TrailProgress | null;
  position: Position;
}

/** For a walker who is not known to be on the line. It gives no bearing: the straight way may cross a cliff. */
export function FollowBanner({ progress, position }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const isOff = progress?.standing === 'off';
  return (
    <View style={styles.banner}>
      {progress ? (
        <Notice
          tone={isOff ? 'danger' : 'travel'}
          icon={isOff ? 'alert' : 'map-marker-path'}
          title={
            progress.unsure
              ? t('map.follow.weak')
              : t('map.follow.away', { distance: format.distance(progress.awayMetres / 1000) })
          }
          detail={t(isOff ? 'map.follow.retrace' : 'map.follow.join')}
        />
      ) : (
        <PositionNotice position={position} />
      )}
    </View>
  );
}
