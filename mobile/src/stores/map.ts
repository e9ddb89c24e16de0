import { MAP_LAYERS, type MapLayer } from '@periyol/shared/rules/map/mapLayers';
import { defineStore } from './defineStore';

interface MapChoices {
  layers: MapLayer[];
  /** Our tiles even when Google's map could be shown. */
  prefersOwnMap: boolean;
}

export const mapStore = defineStore<MapChoices>({
  key: 'map',
  version: 1,
  initial: () => ({ layers: [...MAP_LAYERS], prefersOwnMap: false }),
  parse(data) {
    const { layers, prefersOwnMap } = data as Partial<MapChoices>;
    if (!Array.isArray(layers)) throw new TypeError('Bad map layers');
    return {
      layers: MAP_LAYERS.filter((layer) => layers.includes(layer)),
      prefersOwnMap: prefersOwnMap === true,
    };
  },
});
