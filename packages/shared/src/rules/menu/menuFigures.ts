import { readLiraAmount } from './liraAmount';

/** A number on a menu line. Its span takes in the sign or unit printed with it. */
export interface Figure {
  /** `garbled` has a stray character where a lira sign would be; `other` is a size, count, time or the like. */
  kind: 'lira' | 'garbled' | 'bare' | 'foreign' | 'calories' | 'other';
  digits: string;
  value: number;
  start: number;
  end: number;
}

export const PHONE_NUMBER = /(?:\+90 ?\(?|\(?\b0 ?\(?)\d{3}\)?[ -]?\d{3}[ -]?\d\d[ -]?\d\d/;
export const DATE_OR_TIME =
  /\b(?:\d\d?[./]\d\d?[./](?:19|20)\d\d|[0-2]?\d\.[0-5]\d ?[-–] ?[0-2]\d\.[0-5]\d|[0-2]?\d:[0-5]\d)\b/;

const SPACED_THOUSANDS = /[1-9]\d? \d{3}(?:,\d\d)?(?= ?(?:tl|₺|lira))/;
const NUMBER = new RegExp(
  `(${PHONE_NUMBER.source}|${DATE_OR_TIME.source}|[1-3]/[2-4](?!\\d))|${SPACED_THOUSANDS.source}|\\d+(?:[.,]\\d+)*(?: ?bin\\b(?: \\d{1,3}\\b)?)?`,
  'g',
);

// Each pattern sees only this many characters beside a number, which keeps a line's cost linear.
const CONTEXT = 14;

const CALORIES_AFTER = /^ ?(?:kcal|kkal|kalori|cal|kj)\b/;
const UNIT_AFTER =
  /^(?: ?(?:k?g|gr|gram|kilo|[mcd]l|cc|lt?|litre|[ckm]?m|metre|adet|ad|tane|top|dilim|parca|kisi|kisilik|porsiyon|pors|dk|dakika|saat|yil|yillik|yas|pcs|l[iu]k?)\b| ?['’‘`´] ?[a-z]|°)/;
const FOREIGN_AFTER = /^ ?(?:[€$£]|(?:eur|euro|avro|usd|dolar|gbp)\b)/;
const FOREIGN_BEFORE = /(?:[€$£]|\b(?:eur|usd|gbp)) ?$/;
const LIRA_AFTER = /^(?:(?:[.,]?-|\.)? ?(?:₺|(?:tl|t\.l|try|lira)\b\.?)|[.,]-)/;
const LIRA_BEFORE = /(?:₺|\b(?:tl|try)) ?$/;
const GARBLED_AFTER = /^ ?(?:t[i1]|[tbpv#&@%₤¢ł]|[ぁ-ゖ]{1,3})(?=$| ?\/)/;
const GARBLED_BEFORE = /(?:\b[tbpv]|[#&@%₤¢łぁ-ゖ] ?)$/;
const SIGN_OF_NEXT_NUMBER = /^ [₺€$£](?:\d| \d[\d.,]*(?:$| ?\/))/;

const SIGNS = [
  { kind: 'lira', before: LIRA_BEFORE, after: LIRA_AFTER },
  { kind: 'foreign', before: FOREIGN_BEFORE, after: FOREIGN_AFTER },
  { kind: 'garbled', before: GARBLED_BEFORE, after: GARBLED_AFTER },
] as const;

const PLAIN_LETTERS: Record<string, string> = { ı: 'i', ş: 's', ç: 'c', ğ: 'g', ö: 'o', ü: 'u' };

/** Lower-case ASCII for Turkish letters, with every character left at its index. */
export function foldInPlace(line: string): string {
  return line
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[ışçğöü]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

type Reading = [kind: Figure['kind'], charactersBefore: number, charactersAfter: number];

function lengthOf(pattern: RegExp, text: string): number {
  return pattern.exec(text)?.[0].length ?? 0;
}

function readContext(value: number, before: string, after: string): Reading {
  const calories = lengthOf(CALORIES_AFTER, after);
  if (calories) return ['calories', 0, calories];
  const isRate = value <= 100 && (/% ?$/.test(before) || /^ ?%/.test(after));
  if (isRate || (UNIT_AFTER.test(after) && !before.endsWith('₺'))) return ['other', 0, 0];

  // In "250 ₺ 125,00" the sign is the second number's, and the first is a weight column.
  const ownAfter = SIGN_OF_NEXT_NUMBER.test(after) ? '' : after;
  for (const sign of SIGNS) {
    const [leading, trailing] = [lengthOf(sign.before, before), lengthOf(sign.after, ownAfter)];
    if (leading || trailing) return [sign.kind, leading, trailing];
  }
  return [/[a-z]$/.test(before) || /^[a-z]/.test(after) ? 'other' : 'bare', 0, 0];
}

/** Every number on a line that `foldInPlace` has folded, in order. */
export function findFigures(folded: string): Figure[] {
  const figures: Figure[] = [];
  // matchAll would copy this long pattern for every line.
  for (let match = NUMBER.exec(folded); match; match = NUMBER.exec(folded)) {
    const [digits, notAnAmount] = match;
    const [start, end] = [match.index, match.index + digits.length];
    const taken = figures.at(-1)?.end ?? 0;
    if (start < taken) continue;
    const value = notAnAmount ? null : readLiraAmount(digits);
    const [kind, before, after]: Reading = value
      ? readContext(
          value,
          folded.slice(Math.max(taken, start - CONTEXT), start),
          folded.slice(end, end + CONTEXT),
        )
      : ['other', 0, 0];
    figures.push({ kind, digits, value: value ?? 0, start: start - before, end: end + after });
  }
  return figures;
}
