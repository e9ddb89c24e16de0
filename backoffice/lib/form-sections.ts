import type { Shape } from './field-kinds';

const SECTIONS: Record<string, string[]> = {
  'Opening hours': ['hours', 'closure', 'openGround'],
  Tickets: ['fee', 'price', 'validityDays', 'museumPass', 'sharesTicketWith', 'passReported', 'passNote'],
  'Price and booking': ['priceTry', 'per', 'includes', 'cancellation', 'bookingUrl'],
  'The walk': ['distanceKm', 'difficulty', 'minutes', 'line', 'start', 'end'],
  Itinerary: ['days', 'stops'],
  Timetable: ['timetableStatus', 'frequency', 'duration'],
  Position: ['lat', 'lon', 'position', 'partOf'],
  Picture: ['picture'],
  'Good to know': ['accessNotes', 'hazards', 'tips', 'doubts'],
  Search: ['aliases'],
};
const SIDE_FIELDS = ['verifiedAt', 'updatedAt', 'sourceUrls'];

interface FormLayout {
  sections: { title: string; shape: Shape }[];
  side: Shape;
}

/** Sorts an entry's fields into cards. Those that no section claims go into the first. */
export function layOutForm(shape: Shape, isNew: boolean): FormLayout {
  const pick = (keys: string[]): Shape =>
    Object.fromEntries(keys.flatMap((key) => (shape[key] ? [[key, shape[key]]] : [])));
  const claimed = ['id', ...SIDE_FIELDS, ...Object.values(SECTIONS).flat()];
  const about = [...Object.keys(shape).filter((key) => !claimed.includes(key)), ...(isNew ? ['id'] : [])];
  return {
    sections: Object.entries({ About: about, ...SECTIONS })
      .map(([title, keys]) => ({ title, shape: pick(keys) }))
      .filter((section) => Object.keys(section.shape).length > 0),
    side: pick(SIDE_FIELDS),
  };
}
