import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import type { Offer } from '@periyol/shared/schemas/offer';
import Papa from 'papaparse';
import { UnreadableFile } from './UnreadableFile';

export type Column = keyof Offer | 'currency';

const MAX_ROWS = 5000;
const HEADER_SEARCH_ROWS = 20;

/** The first heading of each column is the one that messages and the template use. */
const HEADINGS: Record<Column, [string, ...string[]]> = {
  id: ['Id', 'code', 'offer id', 'kod'],
  title: ['Title', 'name', 'tour', 'tour name', 'başlık', 'tur adı'],
  operator: ['Operator', 'company', 'partner', 'firma', 'acente'],
  category: ['Category', 'kategori'],
  tier: ['Tier', 'class', 'sınıf'],
  durationMinutes: ['Duration', 'duration minutes', 'duration min', 'minutes', 'süre', 'süre dk'],
  priceTry: ['Price', 'price try', 'price tl', 'price in lira', 'fiyat', 'fiyat tl'],
  currency: ['Currency', 'para birimi', 'döviz'],
  per: ['Per', 'price per', 'unit', 'birim'],
  includes: ['Includes', 'included', 'dahil', 'dahil olanlar'],
  cancellation: ['Cancellation', 'cancellation terms', 'cancellation policy', 'iptal', 'iptal koşulları'],
  bookingUrl: ['Booking URL', 'booking page', 'booking link', 'url', 'link', 'bağlantı'],
  updatedAt: ['Updated', 'updated at', 'last updated', 'price date', 'tarih'],
};
const COLUMNS = Object.keys(HEADINGS) as Column[];
const OPTIONAL_COLUMNS: Column[] = ['id', 'currency', 'includes', 'updatedAt'];

function headingKey(heading: string): string {
  // A currency sign is kept as a word, so that "Price (€)" is not taken for lira.
  return foldForSearch(heading.replace(/[€$£]/g, 'foreign')).replaceAll(' ', '');
}

const COLUMN_BY_HEADING = new Map(
  COLUMNS.flatMap((column) => HEADINGS[column].map((heading) => [headingKey(heading), column] as const)),
);

export interface OfferTable {
  headings: string[];
  /** What each heading was understood as. */
  columns: (Column | undefined)[];
  /** Numbered as a spreadsheet numbers them. */
  rows: { row: number; cells: string[] }[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UnreadableFile('This is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".', {
      cause,
    });
  }
}

/** Exports leave NULs, tabs and hard spaces in cells. Line breaks stay, since they separate items. */
function tidyCell(cell: string): string {
  return cell.replace(/(?!\n)[\s\p{Cc}]/gu, ' ').trim();
}

function columnsOf(cells: string[]): OfferTable['columns'] {
  return cells.map((cell) => COLUMN_BY_HEADING.get(headingKey(cell)));
}

/** Title rows mislead the parser's own guess, so the separator is the one that reveals our headings. */
function findHeader(text: string): { delimiter: string; index: number } {
  for (const delimiter of [',', ';', '\t', '|']) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    const index = data.findIndex((cells) => columnsOf(cells).filter(Boolean).length >= 3);
    if (index >= 0) return { delimiter, index };
  }
  throw new UnreadableFile(
    'No row of column headings was found. Start from the template, and save it as "CSV UTF-8".',
  );
}

function checkColumns(columns: OfferTable['columns']): void {
  const named = (list: Column[]): string => list.map((column) => `"${HEADINGS[column][0]}"`).join(', ');
  const missing = COLUMNS.filter((column) => !columns.includes(column) && !OPTIONAL_COLUMNS.includes(column));
  const repeated = COLUMNS.filter((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  const hint = missing.includes('priceTry') ? ' Prices must be in lira.' : '';
  if (missing.length > 0) throw new UnreadableFile(`The file has no column for ${named(missing)}.${hint}`);
  if (repeated.length > 0) throw new UnreadableFile(`The file has two columns for ${named(repeated)}.`);
}

export function readOfferTable(bytes: Uint8Array): OfferTable {
  const text = decode(bytes).normalize().replace(/\r\n?/g, '\n');
  const { delimiter, index } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: tidyCell });
  if (errors[0]) {
    throw new UnreadableFile(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`);
  }
  const headings = data[index] ?? [];
  const columns = columnsOf(headings);
  checkColumns(columns);

  const rows = data
    .map((cells, position) => ({ row: position + 1, cells }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== headings.join());
  if (rows.length === 0) throw new UnreadableFile('The file has headings, but no offers under them.');
  if (rows.length > MAX_ROWS) throw new UnreadableFile(`One file can hold at most ${MAX_ROWS} offers.`);
  return { headings, columns, rows };
}
