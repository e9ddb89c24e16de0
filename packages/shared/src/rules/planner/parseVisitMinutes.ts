import { toAsciiDigits } from '../digits';
import { VISIT_MINUTES } from './routeLimits';

/** Whole minutes from 5 to 600 in any keyboard's digits, or null. */
export function parseVisitMinutes(text: string): number | null {
  // Right-to-left keyboards and pasted text bring invisible direction marks.
  const digits = toAsciiDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!/^\d+$/.test(digits)) return null;
  const minutes = Number(digits);
  return minutes >= VISIT_MINUTES.min && minutes <= VISIT_MINUTES.max ? minutes : null;
}
