import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import { shownKind, type MapLayer } from '@periyol/shared/rules/map/mapLayers';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import type { PlaceKind } from '@periyol/shared/schemas/place';
import type { IconName } from '../../components/Icon';
import { lineEndPins, type MapLine, type MapPin, type Scene } from '../../components/map/scene';
import { findSite, findTrail, hasLine, type Selection, type Site } from './selection';

export const KIND_ICONS: Record<PlaceKind, IconName> = {
  sight: 'star',
  museum: 'bank',
  underground: 'stairs-down',
  viewpoint: 'airballoon',
  sunset: 'weather-sunset',
  atv: 'atv',
};

const SIGHT_ICONS: Partial<Record<Site['category'], IconName>> = {
  castle: 'castle',
  valley: 'image-filter-hdr',
  'rock-church': 'church',
  church: 'church',
  monastery: 'church',
  mosque: 'mosque',
  bridge: 'bridge',
  lake: 'waves',
  'ancient-site': 'pillar',
  airport: 'airplane',
  'bus-station': 'bus',
};

function sitePin(site: Site, kind = 'kind' in site ? site.kind : undefined): MapPin {
  const { id, names, category, lat, lon } = site;
  const ownIcon = kind === undefined || kind === 'sight' ? SIGHT_ICONS[category] : undefined;
  return {
    id,
    lat,
    lon,
    label: names,
    caption: names,
    look: 'place',
    icon: ownIcon ?? (kind && KIND_ICONS[kind]),
  };
}

interface Choices {
  layers: readonly MapLayer[];
  selected: Selection | null;
  followed: Selection | null;
  /** Tells a trail from the valley of the same name. */
  trailLabel: (name: string) => string;
  onSelect: (selection: Selection) => void;
}

/** The guide's pins and trails. What is selected or followed shows even while its layer is off. */
export function guideScene(
  guide: LocalGuide,
  { layers, selected, followed, trailLabel, onSelect }: Choices,
): Omit<Scene, 'dot'> {
  const site = findSite(guide, selected);
  const chosenTrail = findTrail(guide, selected) ?? findTrail(guide, followed);
  const otherTrails = layers.includes('trails')
    ? guide.trails.filter(hasLine).filter((trail) => trail !== chosenTrail)
    : [];

  // A cluster is named after its first pin, so the places that take longest to see come first.
  const places = [...guide.places].sort((one, other) => other.visitMinutes - one.visitMinutes);
  const placePins = places.flatMap((place) => {
    const kind = shownKind(place, layers);
    return kind && place !== site
      ? { ...sitePin(place, kind), onPress: () => onSelect({ kind: 'place', id: place.id }) }
      : [];
  });
  const trailPins = otherTrails.flatMap(({ id, names, line }): MapPin[] => {
    const points = pointsOf(line.segments);
    const middle = points[Math.floor(points.length / 2)];
    const pin = {
      id: `trail/${id}`,
      label: trailLabel(names),
      caption: names,
      look: 'trail',
      icon: 'hiking',
    } as const;
    return middle ? [{ ...pin, ...middle, onPress: () => onSelect({ kind: 'trail', id }) }] : [];
  });
  const chosenPins: MapPin[] = site
    ? [{ ...sitePin(site), look: 'chosen', alone: true, caption: undefined }]
    : [];

  return {
    pins: [...placePins, ...trailPins, ...lineEndPins(chosenTrail?.line.segments ?? []), ...chosenPins],
    lines: [...otherTrails, ...(chosenTrail ? [chosenTrail] : [])].map((trail): MapLine => ({
      id: trail.id,
      look: trail === chosenTrail ? 'chosenTrail' : 'trail',
      segments: trail.line.segments,
    })),
  };
}
