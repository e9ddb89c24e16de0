import type { Language } from '@periyol/shared/rules/languages';
import { localizeGuide, type LocalGuide } from '@periyol/shared/rules/guide/localize';
import type { CitedEntry } from '@periyol/shared/schemas/aiGuide';
import type { Guide } from '@periyol/shared/schemas/guide';

/** One entry of the guide, written out for the language model. */
export interface GuideNote {
  /** `collection/id` */
  id: string;
  title: string;
  aliases: string;
  text: string;
  /** Null for an entry that has no card in the app. */
  card: CitedEntry | null;
}

type Place = LocalGuide['places'][number];

interface NamedEntry {
  id: string;
  names: string;
  description: string;
  nameLocal?: string;
  aliases?: string[];
  doubts?: string[];
}

const CARD_COLLECTIONS = ['regions', 'places', 'trails', 'food'] as const;

/** What a question about a whole collection says, though its entries may not. */
const TOPIC_WORDS: Partial<Record<keyof Guide, string>> = {
  food: 'eat dish food speciality',
  trails: 'hike hikes walk',
  plans: 'itinerary plan',
};

/** Times that are not verified are withheld: a model that never sees them cannot pass them off as fact. */
function hoursOf({ hours }: Place): string {
  if (hours.status !== 'verified') return `Opening hours: ${hours.status.toUpperCase()}.`;
  const periods = hours.periods.map(({ season, dates, weekdays, opens, closes }) =>
    [
      dates ? `${dates.from} to ${dates.until} (MM-DD)` : season,
      weekdays?.join('/'),
      `${opens}-${closes}`,
    ].join(' '),
  );
  return `Opening hours, verified ${hours.checkedAt}: ${periods.join('; ')}.`;
}

function priceOf(fee: Place['fee']): string {
  if (!fee) return 'Price: UNKNOWN.';
  return `Price, ${fee.status.toUpperCase()}: ${fee.amount} ${fee.currency} (source dated ${fee.sourceDate ?? 'unknown'}).`;
}

function closureOf({ closure }: Place): string[] {
  if (!closure) return [];
  return [
    `Closed from ${closure.from ?? 'an unknown date'} until ${closure.until ?? 'further notice'}: ${closure.notice}`,
  ];
}

function withDoubts(facts: string[], doubts: string[] = []): string {
  return [...facts, ...doubts.map((doubt) => `UNVERIFIED: ${doubt}`)].join(' ');
}

function noteOf(collection: keyof Guide, entry: NamedEntry, facts: string[]): GuideNote {
  const cardCollection = CARD_COLLECTIONS.find((name) => name === collection);
  const hasOtherName = entry.nameLocal !== undefined && entry.nameLocal !== entry.names;
  return {
    id: `${collection}/${entry.id}`,
    title: hasOtherName ? `${entry.names} (${entry.nameLocal})` : entry.names,
    aliases: [...(entry.aliases ?? []), TOPIC_WORDS[collection]].join(' '),
    text: withDoubts([entry.description, ...facts], entry.doubts),
    card: cardCollection ? { collection: cardCollection, id: entry.id } : null,
  };
}

export function writeGuideNotes(published: Guide, language: Language): GuideNote[] {
  const guide = localizeGuide(published, language);
  const names = new Map([...guide.regions, ...guide.places].map((site) => [site.id, site.names]));
  return [
    ...guide.plans.map((plan) =>
      noteOf('plans', plan, [
        `Stops: ${plan.stops.map(({ day, placeId }) => `${names.get(placeId)} (day ${day})`).join(', ')}.`,
      ]),
    ),
    ...guide.regions.map((region) => noteOf('regions', region, region.accessNotes)),
    ...guide.places.map((place) =>
      noteOf('places', place, [
        `Kind: ${[place.category, ...place.alsoGoodFor].join(', ')}.`,
        ...closureOf(place),
        hoursOf(place),
        priceOf(place.fee),
        `Museum pass: ${place.museumPass.toUpperCase()}.`,
        ...place.accessNotes,
      ]),
    ),
    ...guide.trails.map((trail) =>
      noteOf('trails', trail, [
        `Hiking trail, ${trail.difficulty}: ${trail.distanceKm} km, ${trail.minutes.low}-${trail.minutes.high} minutes.`,
        ...trail.hazards,
      ]),
    ),
    ...guide.food.map((food) =>
      noteOf('food', food, [
        `Local food. Usually contains: ${food.usuallyContains.join(', ') || 'UNKNOWN'}.`,
      ]),
    ),
    ...guide.passes.map((pass) => noteOf('passes', pass, [priceOf(pass.price), ...pass.notes])),
    ...guide.terminals.map((terminal) => noteOf('terminals', terminal, terminal.accessNotes)),
    ...guide.transport.map((link) =>
      noteOf(
        'transport',
        {
          ...link,
          names: `${link.mode} ${names.get(link.fromRegionId)} - ${names.get(link.toRegionId)}`,
          description: link.notes,
        },
        [`Timetable: ${link.timetableStatus.toUpperCase()}.`, link.frequency?.text ?? ''],
      ),
    ),
    ...guide.advice.map((advice) =>
      noteOf('advice', { ...advice, names: advice.title, description: advice.body }, []),
    ),
    ...guide.tours.map((tour) => noteOf('tours', { ...tour, names: `Booking: ${tour.id}` }, tour.tips)),
  ];
}
