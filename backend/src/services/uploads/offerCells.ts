import { toAsciiDigits } from '@periyol/shared/rules/digits';
import { toSlug } from '@periyol/shared/rules/editing/entryTitle';
import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { readLiraAmount } from '@periyol/shared/rules/menu/liraAmount';
import type { Text } from '@periyol/shared/schemas/basics';
import type { Offer } from '@periyol/shared/schemas/offer';
import { format, isValid, parse } from 'date-fns';

/** Its message follows the quoted cell: `"12 EUR" is not in lira.` */
export class UnreadableCell extends Error {}

const CATEGORY_WORDS: Record<Offer['category'], string[]> = {
  balloon: ['balloon flight', 'hot air balloon', 'balon'],
  atv: ['quad'],
  jeep: ['jeep safari', 'cip'],
  horse: ['horse riding', 'at'],
  show: ['folk night', 'turk gecesi', 'gosteri'],
  bath: ['bathhouse', 'turkish bath', 'hamam'],
  transfer: ['airport transfer'],
  other: ['diger'],
};
const TIER_WORDS: Record<Offer['tier'], string[]> = {
  budget: ['ekonomik'],
  comfort: ['konfor'],
  private: ['ozel'],
};
const PER_WORDS: Record<Offer['per'], string[]> = {
  person: ['per person', 'pp', 'kisi', 'kisi basi'],
  group: ['per group', 'grup', 'grup basi'],
};
const DATE_FORMS = [
  ...['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'd.M.yyyy', 'd/M/yyyy', 'M/d/yyyy', 'd-M-yyyy', 'M-d-yyyy'],
  ...['d.M.yy', 'd/M/yy', 'M/d/yy', 'd MMMM yyyy', 'MMMM d, yyyy', 'd-MMM-yyyy', 'd-MMM-yy'],
];

function oneOf(words: Record<string, string[]>): (cell: string) => string {
  const choices = Object.keys(words);
  return (cell) => {
    const folded = foldForSearch(cell);
    const choice = choices.find((name) => name === folded || words[name]?.includes(folded));
    if (!choice) throw new UnreadableCell(`is not one of: ${choices.join(', ')}.`);
    return choice;
  };
}

function readPrice(cell: string): number {
  if (/[€$£]|eur|usd|gbp/i.test(cell)) throw new UnreadableCell('is not in lira. Ask for the lira price.');
  const amount = readLiraAmount(cell.normalize('NFKC').replace(/₺|TL|TRY/gi, ''));
  if (amount === null) throw new UnreadableCell('is not one amount. Write it as 1250,50 or 1250.50.');
  return amount;
}

function readMinutes(cell: string): number {
  const text = toAsciiDigits(cell).toLowerCase().replace(/\s/g, '').replace(',', '.');
  const [, hours, minutes] =
    /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(?:(\d+(?:\.\d+)?)(?:hours?|hrs?|h|saat|sa))?(?:(\d+)(?:\.00?)?(?:minutes?|mins?|m|dakika|dk)?)?$/.exec(
      text,
    ) ??
    [];
  if (!hours && !minutes) throw new UnreadableCell('is not one duration. Write it as 90, 1:30 or 1.5 h.');
  return Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0));
}

function dateInForm(cell: string, form: string): string | undefined {
  const date = parse(cell.replace(/\s+/g, ' ').replace(/[ T]\d{1,2}:\d\d.*$/, ''), form, new Date(2050, 0));
  return isValid(date) && date.getFullYear() >= 2000 ? format(date, 'yyyy-MM-dd') : undefined;
}

/** 03/04 alone is ambiguous, but a 15/04 in the same column settles it. */
function dateReader(column: string[]): (cell: string) => string {
  const fitAll = DATE_FORMS.filter((form) => column.every((cell) => !cell || dateInForm(cell, form)));
  const forms = fitAll.length > 0 ? fitAll : DATE_FORMS;
  return (cell) => {
    const [date, otherReading] = new Set(forms.flatMap((form) => dateInForm(cell, form) ?? []));
    if (!date) throw new UnreadableCell('is not a date. Write it as 2027-04-15 or 15.04.2027.');
    if (otherReading)
      throw new UnreadableCell(`could be ${date} or ${otherReading}. Write the one you mean.`);
    return date;
  };
}

function oneLine(cell: string): string {
  return cell.replace(/\s+/g, ' ');
}

function english(cell: string): Text {
  return { en: cell.trim() };
}

export type CellReaders = Record<keyof Offer, (cell: string) => unknown>;

export function cellReaders(dateColumn: string[]): CellReaders {
  return {
    id: toSlug,
    title: (cell) => english(oneLine(cell)),
    operator: oneLine,
    category: oneOf(CATEGORY_WORDS),
    tier: oneOf(TIER_WORDS),
    durationMinutes: readMinutes,
    priceTry: readPrice,
    per: oneOf(PER_WORDS),
    includes: (cell) =>
      cell
        .split(/[|;\n]/)
        .map(english)
        .filter(({ en }) => en),
    cancellation: english,
    bookingUrl: String,
    updatedAt: dateReader(dateColumn),
  };
}
