import { clusterPins, type Cluster } from '@periyol/shared/rules/map/clusterPins';
import type { Point } from '@periyol/shared/rules/geo';
import { clearTownNames, EXACT_PINS_ZOOM, pinsWithRoom } from '@periyol/shared/rules/map/mapLettering';
import { ZOOM, type MapPin } from './scene';

const LISTED_STOPS = 3;

/** Stops that share a pin keep their numbers; other pins become a count. */
function mergedLook(cluster: Cluster<MapPin>): Pick<MapPin, 'look' | 'figure' | 'caption'> {
  const figures = cluster.flatMap(({ figure }) => figure ?? []);
  if (figures.length < cluster.length) {
    const [{ caption }, ...others] = cluster;
    return {
      look: 'cluster',
      figure: String(cluster.length),
      caption: caption && `${caption}\u00A0+${others.length}`,
    };
  }
  return {
    look: 'place',
    figure: figures.slice(0, LISTED_STOPS).join(', ') + (figures.length > LISTED_STOPS ? '…' : ''),
  };
}

/** The first closer zoom at which a cluster has come apart as far as it can. Undefined if none parts it. */
export function partingZoom(members: readonly MapPin[], from: number): number | undefined {
  const most = clusterPins(members, ZOOM.max).length;
  let zoom = Math.floor(Math.max(from, EXACT_PINS_ZOOM)) + 1;
  while (zoom < ZOOM.max && clusterPins(members, zoom).length < most) zoom++;
  return most > 1 ? zoom : undefined;
}

/** The pins to draw at a zoom: none on top of another, and named where there is room. */
export function arrangePins(
  pins: readonly MapPin[],
  towns: readonly Point[],
  zoom: number,
  describe?: (members: MapPin[]) => Pick<MapPin, 'label' | 'onPress'>,
): MapPin[] {
  const sociable = pins.filter(({ alone }) => !alone);
  // Numbered stops stay on the line that joins them.
  const shifted = sociable.some(({ figure }) => figure) ? sociable : clearTownNames(sociable, towns, zoom);
  const grouped = clusterPins(shifted, zoom).map((cluster): MapPin => {
    const [{ id, label, lat, lon }] = cluster;
    if (cluster.length === 1) return cluster[0];
    const members = sociable.filter((pin) => cluster.some((member) => member.id === pin.id));
    return { id, label, lat, lon, ...mergedLook(cluster), ...describe?.(members) };
  });
  const onTop = pins.filter(({ alone }) => alone);
  const named = pinsWithRoom([...onTop, ...grouped], towns, zoom);
  return [...grouped, ...onTop].map((pin) => (named.includes(pin) ? pin : { ...pin, caption: undefined }));
}
