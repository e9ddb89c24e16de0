import type { Picture } from '../../schemas/basics';
import type { Food } from '../../schemas/food';
import type { Place, PlaceKind, Region } from '../../schemas/place';
import type { Terminal, TransportLink } from '../../schemas/transport';
import type { LocalGuide } from './localize';

export const LISTED_COLLECTIONS = [
  'places',
  'regions',
  'trails',
  'food',
  'terminals',
  'transport',
  'plans',
] as const;

export type ListedCollection = (typeof LISTED_COLLECTIONS)[number];

/** Just enough of an entry to draw its card, so that Explore opens before the whole guide has loaded. */
export interface ListedEntry {
  collection: ListedCollection;
  id: string;
  group: PlaceKind | Exclude<ListedCollection, 'places'>;
  category: (Place | Region | Food | Terminal)['category'] | TransportLink['mode'] | 'trail' | 'plan';
  name: string;
  /** A plan's tagline. */
  caption?: string;
  distanceKm?: number;
  picture: Picture;
}

export function transportLinkName(
  link: Pick<TransportLink, 'fromRegionId' | 'toRegionId'>,
  guide: LocalGuide,
): string {
  return [link.fromRegionId, link.toRegionId]
    .map((id) => guide.regions.find((region) => region.id === id)?.names)
    .join(' – ');
}

export function listGuide(guide: LocalGuide): ListedEntry[] {
  const card = <Collection extends ListedCollection>(
    collection: Collection,
    { id, names, picture }: { id: string; names: string; picture: Picture },
    category: ListedEntry['category'],
  ): Omit<ListedEntry, 'group'> & { group: Collection } => ({
    collection,
    id,
    group: collection,
    category,
    name: names,
    picture,
  });

  return [
    ...guide.regions.map((region) => card('regions', region, region.category)),
    ...guide.places.map((place) => ({ ...card('places', place, place.category), group: place.kind })),
    ...guide.trails.map((trail) => ({ ...card('trails', trail, 'trail'), distanceKm: trail.distanceKm })),
    ...guide.food.map((dish) => card('food', dish, dish.category)),
    ...guide.terminals.map((terminal) => card('terminals', terminal, terminal.category)),
    ...guide.transport.map((link) =>
      card('transport', { ...link, names: transportLinkName(link, guide) }, link.mode),
    ),
    ...guide.plans.map((plan) => ({ ...card('plans', plan, 'plan'), caption: plan.tagline })),
  ];
}
