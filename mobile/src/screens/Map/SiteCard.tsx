import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { DirectionsButton } from '../../components/entry/SiteActions';
import type { MapDot } from '../../components/map/scene';
import { Tag } from '../../components/Tag';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { MapCard } from './MapCard';
import type { Site } from './selection';
import { useDistanceAway } from './useDistanceAway';

interface Props {
  site: Site;
  dot: MapDot | null;
  onClose: () => void;
}

function screenOf(site: Site): 'Place' | 'Region' | 'Terminal' {
  if ('kind' in site) return 'Place';
  return 'position' in site ? 'Region' : 'Terminal';
}

export function SiteCard({ site, dot, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = dotted(t(`guide.category.${site.category}`), useDistanceAway(site, dot));
  const isApproximate = 'position' in site && site.position === 'approximate';
  return (
    <MapCard title={site.names} caption={caption} picture={site.picture} onClose={onClose}>
      {isApproximate && <Tag icon="map-marker-question-outline" label={t('guide.approximatePosition')} />}
      <Cluster>
        <Button
          kind="primary"
          icon="text-box-outline"
          label={t('map.details')}
          onPress={() => navigation.navigate(screenOf(site), { id: site.id })}
        />
        <DirectionsButton
          name={site.names}
          to={site}
          roughPin={isApproximate || ('openGround' in site && site.openGround)}
        />
      </Cluster>
    </MapCard>
  );
}
