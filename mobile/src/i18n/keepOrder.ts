const ARABIC_LETTER = /[\u0621-\u064A]/;

// Ranges, signed figures and spaced phone numbers, whose parts right-to-left text would lay out backwards.
const COMPOUND_FIGURE = /[\d:.,]*\d–\d(?:[\d:.,]*\d)?|[±+]\d(?:[\d ]*\d)?/g;

/** Prepares text for a right-to-left screen, so that figures and Latin text still read in their own order. */
export function keepOrder(text: string): { text: string; direction: 'ltr' | 'rtl' } {
  if (!ARABIC_LETTER.test(text)) return { text, direction: 'ltr' };
  return { text: text.replace(COMPOUND_FIGURE, '\u2066$&\u2069'), direction: 'rtl' };
}
