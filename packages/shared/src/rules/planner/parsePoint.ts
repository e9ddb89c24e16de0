import { toAsciiDigits } from '../digits';
import { isInGuideArea, type Point } from '../geo';

const LONGEST_LINK = 2000;

/** A position in the region from pasted decimal degrees or a maps link, in either order, or null. */
export function parsePoint(text: string): Point | null {
  if (text.length > LONGEST_LINK) return null;
  const plain = toAsciiDigits(text.normalize('NFKC')).replace(/%(2C|20)/gi, ' ');
  // A number that ends in z is a zoom level, and one that ends in a quote is minutes or seconds.
  const degrees = (plain.match(/\d{1,3}[.,٫]\d+(?![\dz'"′’”])/g) ?? []).map((number) =>
    Number(number.replace(/[,٫]/, '.')),
  );
  // A link to a place gives the centre of the view first, and the place itself last.
  const [first = NaN, second = NaN] = degrees.slice(-2);
  return (
    [
      { lat: first, lon: second },
      { lat: second, lon: first },
    ].find(isInGuideArea) ?? null
  );
}
