import { editableCollectionSchema, type EditableCollection } from '@periyol/shared/schemas/editing';
import {
  BookA,
  Bus,
  CalendarDays,
  Compass,
  Footprints,
  Landmark,
  Lightbulb,
  MapPinned,
  MessagesSquare,
  Plane,
  Tag,
  Ticket,
  UtensilsCrossed,
  WheatOff,
  type LucideIcon,
} from 'lucide-react';
import { useSearchParams } from 'next/navigation';

export const COLLECTIONS: Record<EditableCollection, { title: string; one: string; icon: LucideIcon }> = {
  places: { title: 'Places', one: 'place', icon: Landmark },
  regions: { title: 'Regions', one: 'region', icon: MapPinned },
  trails: { title: 'Trails', one: 'trail', icon: Footprints },
  plans: { title: 'Ready plans', one: 'ready plan', icon: CalendarDays },
  passes: { title: 'Museum passes', one: 'museum pass', icon: Ticket },
  food: { title: 'Food', one: 'dish', icon: UtensilsCrossed },
  glossary: { title: 'Menu glossary', one: 'menu word', icon: BookA },
  dietCards: { title: 'Diet cards', one: 'diet card', icon: WheatOff },
  phrases: { title: 'Phrases', one: 'phrase', icon: MessagesSquare },
  transport: { title: 'Transport', one: 'transport link', icon: Bus },
  terminals: { title: 'Terminals', one: 'terminal', icon: Plane },
  advice: { title: 'Advice', one: 'advice note', icon: Lightbulb },
  tours: { title: 'Tour advice', one: 'tour category', icon: Compass },
  offers: { title: 'Offers', one: 'offer', icon: Tag },
};

export function listHref(collection: EditableCollection): string {
  return `/entries/?collection=${collection}`;
}

/** Without an id, the form for a new entry. */
export function editHref({ collection, id }: { collection: EditableCollection; id?: string }): string {
  return `/edit/?collection=${collection}${id ? `&id=${id}` : ''}`;
}

export function useCollectionInAddress(): EditableCollection | undefined {
  return editableCollectionSchema.safeParse(useSearchParams().get('collection')).data;
}
