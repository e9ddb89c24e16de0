import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { LineAccuracy } from '../../components/map/AboutLine';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { MapCard } from './MapCard';
import type { MappedTrail } from './selection';

interface Props {
  trail: MappedTrail;
  onFollow: () => void;
  onClose: () => void;
}

export function TrailCard({ trail, onFollow, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const facts = [
    format.distance(trail.distanceKm),
    format.durationRange(trail.minutes),
    t(`guide.trail.${trail.difficulty}`),
  ];
  return (
    <MapCard title={trail.names} caption={dotted(...facts)} picture={trail.picture} onClose={onClose}>
      <LineAccuracy line={trail.line} />
      <Cluster>
        <Button kind="primary" icon="navigation-variant" label={t('map.follow.start')} onPress={onFollow} />
        <Button
          icon="text-box-outline"
          label={t('map.details')}
          onPress={() => navigation.navigate('Trail', { id: trail.id })}
        />
      </Cluster>
    </MapCard>
  );
}
