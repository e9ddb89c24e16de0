import { wordForEditor } from '@periyol/shared/rules/editing/editorWording';
import { toSlug } from '@periyol/shared/rules/editing/entryTitle';
import type { PlainDate } from '@periyol/shared/rules/plainDate';
import type { RowError } from '@periyol/shared/schemas/editing';
import { offerSchema, type Offer } from '@periyol/shared/schemas/offer';
import { cellReaders, UnreadableCell, type CellReaders } from './offerCells';
import { readOfferTable, type Column, type OfferTable } from './offerTable';

interface OfferSheet {
  rows: { row: number; offer: Offer }[];
  errors: RowError[];
  remarks: string[];
}

type Faults = Map<Column, string>;

function readOffer(
  { columns }: OfferTable,
  readers: CellReaders,
  cells: string[],
  today: PlainDate,
): Offer | Faults {
  const cellOf = (column: Column): string => cells[columns.indexOf(column)] ?? '';
  const faults: Faults = new Map();
  const fields: Partial<Record<Column, unknown>> = { includes: [], updatedAt: today };

  for (const column of Object.keys(readers) as (keyof Offer)[]) {
    const cell = cellOf(column);
    try {
      if (cell) fields[column] = readers[column](cell);
      else if (column !== 'id' && column !== 'includes' && columns.includes(column))
        faults.set(column, 'Fill this in.');
    } catch (error) {
      if (!(error instanceof UnreadableCell)) throw error;
      faults.set(column, `"${cell}" ${error.message}`);
    }
  }
  if (!/^(TL|TRY|₺)?$/i.test(cellOf('currency'))) {
    faults.set('currency', `"${cellOf('currency')}" is not lira. Ask for the lira price.`);
  }
  if (String(fields.updatedAt) > today) faults.set('updatedAt', `"${cellOf('updatedAt')}" is in the future.`);

  fields.id ??= toSlug(`${cellOf('operator')} ${String(fields.tier)} ${cellOf('title')}`);
  const { data, error } = offerSchema.safeParse(fields, { error: wordForEditor });
  for (const { path, message } of error?.issues ?? []) {
    const column = path[0] as Column;
    if (!faults.has(column)) faults.set(column, `"${cellOf(column)}": ${message}`);
  }
  return data && faults.size === 0 ? data : faults;
}

/** Reads a partner's CSV, with every fault named by its row and column. */
export function readOfferSheet(bytes: Uint8Array, today: PlainDate): OfferSheet {
  const table = readOfferTable(bytes);
  const { headings, columns } = table;
  const sheet: OfferSheet = { rows: [], errors: [], remarks: [] };
  const readers = cellReaders(table.rows.map(({ cells }) => cells[columns.indexOf('updatedAt')] ?? ''));
  const rowById = new Map<string, number>();

  for (const { row, cells } of table.rows) {
    const offer = readOffer(table, readers, cells, today);
    if (cells.slice(headings.length).some(Boolean)) {
      const message = 'It has more cells than there are headings. Put a value that has a comma in quotes.';
      sheet.errors.push({ row, column: '', message });
    } else if (offer instanceof Map) {
      for (const [column, message] of offer) {
        sheet.errors.push({ row, column: headings[columns.indexOf(column)] ?? '', message });
      }
    } else if (rowById.has(offer.id)) {
      const message = `It is the same offer as row ${rowById.get(offer.id)}. Give it its own title or id.`;
      sheet.errors.push({ row, column: '', message });
    } else {
      rowById.set(offer.id, row);
      sheet.rows.push({ row, offer });
    }
  }

  const unread = headings.filter((heading, index) => heading && !columns[index]);
  if (unread.length > 0) sheet.remarks.push(`These columns are not imported: ${unread.join(', ')}.`);
  if (!columns.includes('updatedAt')) {
    sheet.remarks.push('The file has no "Updated" column, so its prices are dated today.');
  }
  return sheet;
}
