import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { MapPin } from '../../components/map/scene';
import { useTranslation } from '../../i18n/useTranslation';
import { MapCard } from './MapCard';

/** Lists pins that stand on one spot. */
export function StackCard({ pins, onClose }: { pins: MapPin[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MapCard title={t('map.sameSpot')} onClose={onClose}>
      {pins.map(({ id, label, icon, onPress }) => (
        <ListRow key={id} icon={icon} title={label} onPress={onPress} />
      ))}
    </MapCard>
  );
}
