import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAP_LAYERS, type MapLayer } from '@periyol/shared/rules/map/mapLayers';
import { Chip, ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { useTranslation } from '../../i18n/useTranslation';
import { mapStore } from '../../stores/map';
import { useStored, useStoreUpdate } from '../../stores/useStored';
import { KIND_ICONS } from './guideScene';
import { useStyles } from './styles';

const ICONS: Record<MapLayer, IconName> = {
  sights: KIND_ICONS.sight,
  trails: 'hiking',
  viewpoints: KIND_ICONS.viewpoint,
  sunset: KIND_ICONS.sunset,
  atv: KIND_ICONS.atv,
};

/** Switches the layers, and is the map's legend. */
export const LayerChips = memo(function LayerChips(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { layers } = useStored(mapStore);
  const update = useStoreUpdate(mapStore);
  const toggle = (toggled: MapLayer): void =>
    void update((choices) => ({
      ...choices,
      layers: MAP_LAYERS.filter((layer) => choices.layers.includes(layer) !== (layer === toggled)),
    }));
  return (
    <View style={styles.chips}>
      <ChipGroup scroll role="group" label={t('map.layers.title')}>
        {MAP_LAYERS.map((layer) => (
          <Chip
            key={layer}
            role="checkbox"
            icon={ICONS[layer]}
            label={t(`map.layers.${layer}`)}
            chosen={layers.includes(layer)}
            onPress={() => toggle(layer)}
          />
        ))}
      </ChipGroup>
    </View>
  );
});
