import { inWords } from '@periyol/shared/rules/editing/entryTitle';
import { isLanguage } from '@periyol/shared/rules/languages';
import type { FieldPath } from '@periyol/shared/schemas/editing';
import { languageInEnglish } from './wording';

interface Wording {
  label?: string;
  hint?: string;
  /** What one item of a list is called. */
  item?: string;
  /** The heading above it says the same. */
  hideLabel?: boolean;
}

/** By field name, or by `parent.name`. A field that is not here is labelled with its own name in words. */
const WORDING: Record<string, Wording | undefined> = {
  id: { label: 'Id', hint: 'Leave it empty to make one from the name. It cannot be changed later.' },
  nameLocal: { label: 'Local name', hint: 'As it is written on signs.' },
  names: { label: 'Name' },
  aliases: { label: 'Other spellings', item: 'Spelling', hint: 'Search finds the entry by these too.' },
  lat: { label: 'Latitude' },
  lon: { label: 'Longitude' },
  position: { label: 'How sure is the position?' },
  visitMinutes: { label: 'Visit in minutes' },
  accessNotes: { item: 'Access note' },
  officialUrl: { label: 'Official page' },
  regionId: { label: 'Region' },
  partOf: { label: 'Lies inside' },
  openGround: { label: 'Open country with no gate' },
  picture: { hideLabel: true },
  licence: { hint: 'Such as CC BY 4.0, or "Used with permission".' },
  hours: { hideLabel: true },
  'hours.status': {
    label: 'Status of the hours',
    hint: 'Verified shows every period below as fact, so remove any that you could not confirm.',
  },
  'hours.checkedAt': { label: 'Hours checked on' },
  'hours.note': { label: 'Note on the hours' },
  periods: { item: 'Period' },
  dates: { label: 'Season dates' },
  weekdays: { label: 'Open on', hint: 'Leave all off if the source names no days.' },
  official: { label: 'From an official source' },
  closure: { label: 'Temporary closure' },
  fee: {
    label: 'Entrance fee',
    hint: 'With none, the app says that it is not known. For free entry, enter 0.',
  },
  checkedAt: { label: 'Checked on' },
  sharesTicketWith: { label: 'Included in the ticket of' },
  museumPass: { label: 'Museum pass accepted' },
  passReported: { label: 'An unofficial source says the pass is accepted' },
  doubts: { item: 'Doubt', hint: 'Anything that could not be confirmed. Visitors see these.' },
  sourceUrls: { label: 'Sources', item: 'Source' },
  sourceDate: { label: 'Date of the source', hint: '2026, 2026-04 or 2026-04-15' },
  verifiedAt: { label: 'Verified on' },
  validityDays: { label: 'Days of validity' },
  notes: { item: 'Note' },
  tips: { item: 'Tip' },
  hazards: { item: 'Hazard' },
  distanceKm: { label: 'Distance in km' },
  minutes: { label: 'Time in minutes' },
  euros: { label: 'Price in euros' },
  low: { label: 'From' },
  high: { label: 'To' },
  near: { label: 'Nearby position' },
  line: { label: 'Line on the map' },
  accuracy: { hint: 'An approximate line gives no off-trail warnings.' },
  credit: { hint: 'Who recorded or drew it.' },
  stops: { item: 'Stop' },
  placeId: { label: 'Place' },
  travelMode: { label: 'On to the next stop by' },
  fromRegionId: { label: 'From' },
  toRegionId: { label: 'To' },
  viaRegionIds: { label: 'Towns on the way', item: 'Town' },
  viaPlaceIds: { label: 'Places on the way', item: 'Place' },
  translations: { label: 'Meaning' },
  statementTurkish: { label: 'Statement shown to the waiter' },
  questionTurkish: { label: 'Question shown to the waiter' },
  typicalPrices: { item: 'Typical price' },
  durationMinutes: { label: 'Duration in minutes' },
  priceTry: { label: 'Price in lira' },
  per: { label: 'Price per' },
  includes: { item: 'Item' },
  cancellation: { label: 'Cancellation terms' },
  bookingUrl: { label: 'Booking page' },
  updatedAt: { label: 'Price confirmed on' },
};

const OPTION_LABELS: Record<string, string | undefined> = {
  EUR: 'Euro',
  TRY: 'Lira',
  sourced: 'Sources agree',
  'single-source': 'One source',
  unstated: 'Not stated',
};

export function optionLabel(option: string): string {
  return OPTION_LABELS[option] ?? inWords(option);
}

export function wordingOf(path: FieldPath): Wording & { label: string; item: string } {
  const key = path.at(-1) ?? '';
  if (typeof key === 'number')
    return { label: `${wordingOf(path.slice(0, -1)).item} ${key + 1}`, item: '', hideLabel: true };
  return { label: inWords(key), item: 'Item', ...(WORDING[path.slice(-2).join('.')] ?? WORDING[key]) };
}

/** Such as "Hours › Period 1 › Closes" or "Description › German". */
export function pathLabel(path: FieldPath): string {
  return path
    .flatMap((key, index) => {
      if (typeof path[index + 1] === 'number') return [];
      return index > 0 && isLanguage(key)
        ? languageInEnglish(key)
        : wordingOf(path.slice(0, index + 1)).label;
    })
    .join(' › ');
}
