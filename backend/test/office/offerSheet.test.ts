import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readOfferSheet } from '../../src/services/uploads/readOfferSheet';
import { HEADINGS, offerRow, sheetOf } from './sheets';

const OFFER = {
  id: 'sunset-ride',
  title: { en: 'Sunset ride' },
  operator: 'Örnek Tur',
  category: 'atv',
  tier: 'budget',
  durationMinutes: 90,
  priceTry: 1250.5,
  per: 'person',
  includes: [{ en: 'Helmet' }, { en: 'Guide' }],
  cancellation: { en: 'Free until the day before.' },
  bookingUrl: 'https://example.com/ride',
  updatedAt: '2027-04-15',
};

const read = (content: string | Buffer) => readOfferSheet(Buffer.from(content), '2027-05-10');

test('the template, filled in, is read', () => {
  const template = readFileSync(
    new URL('../../../backoffice/public/offers-template.csv', import.meta.url),
    'utf8',
  );
  expect(read(template + offerRow())).toEqual({ rows: [{ row: 2, offer: OFFER }], errors: [], remarks: [] });
});

test('a Turkish spreadsheet is read: byte-order mark, title row, semicolons and 1.250,50', () => {
  const lines = [
    '\ufeffFiyat listesi, 2027;;;;;;;;;;;',
    ';;;;;;;;;;;',
    'KOD;Tur adı;FİRMA;Kategori;Sınıf;Süre;Fiyat (₺);Birim;Dahil;İptal;Link;Tarih',
    'SUNSET_RIDE; Sunset ride ;Örnek Tur;ATV;Ekonomik;1,5 saat;1.250,50 TL;Kişi başı;"Helmet\nGuide";Free until the day before.;https://example.com/ride;15.04.2027',
    ';;;;;;;;;;;',
  ];
  expect(read(lines.join('\r\n'))).toEqual({ rows: [{ row: 4, offer: OFFER }], errors: [], remarks: [] });
});

test.each([
  { title: 'Sunset\nride\0' },
  { operator: 'Örnek \tTur' },
  { cancellation: 'Free\u00a0until the day before.' },
  { price: '₺1,250.50' },
  { price: '1\u00a0250,5' },
  { duration: '1:30' },
  { duration: '01:30:00' },
  { duration: '1 h 30 min' },
  { duration: '90.0' },
  { updated: '15/04/2027' },
  { updated: '4/15/27' },
  { updated: '15 April 2027' },
  { updated: '2027-04-15 00:00:00' },
])('%o means the same as the clean cell', (cells) => {
  expect(read(sheetOf(offerRow(cells))).rows).toEqual([{ row: 2, offer: OFFER }]);
});

test.each([
  [{ price: '€30' }, 'Price', 'is not in lira'],
  [{ price: '1200-1500' }, 'Price', 'is not one amount'],
  [{ price: '' }, 'Price', 'Fill this in'],
  [{ duration: '2-3 hours' }, 'Duration', 'is not one duration'],
  [{ duration: '2' }, 'Duration', '5 or more'],
  [{ tier: 'deluxe' }, 'Tier', 'budget, comfort, private'],
  [{ url: 'http://example.com' }, 'Booking URL', 'https://'],
  [{ url: 'javascript:alert(1)' }, 'Booking URL', 'https://'],
  [{ updated: '03/04/2027' }, 'Updated', 'could be 2027-04-03 or 2027-03-04'],
  [{ updated: '2028-01-01' }, 'Updated', 'in the future'],
])('%o is named with its row and column', (cells, column, words) => {
  const { rows, errors } = read(sheetOf(offerRow(cells)));
  expect(rows).toEqual([]);
  expect(errors).toMatchObject([{ row: 2, column }]);
  expect(errors[0]?.message).toContain(words);
});

test('a date that could be read two ways follows the others in its column', () => {
  const beside = (updated: string) =>
    read(sheetOf(offerRow({ updated: '03/04/2027' }), offerRow({ id: 'other', updated }))).rows[0]?.offer
      .updatedAt;
  expect([beside('15/04/2027'), beside('04/15/2027')]).toEqual(['2027-04-03', '2027-03-04']);
});

test('an unquoted decimal comma, a repeated offer and a foreign currency column are faults', () => {
  const firstFault = (csv: string) => read(csv).errors[0]?.message;
  expect(firstFault(sheetOf(offerRow().replace('"1250.50"', '1250,50')))).toContain('more cells');
  expect(firstFault(sheetOf(offerRow(), offerRow()))).toContain('same offer as row 2');
  expect(firstFault(`${HEADINGS},Currency\n${offerRow()},EUR`)).toContain('is not lira');
});

test.each([
  ['an old Windows encoding', Buffer.from(sheetOf(offerRow()), 'latin1'), 'CSV UTF-8'],
  ['prices headed in euros', sheetOf(offerRow()).replace('Price', 'Price (€)'), 'must be in lira'],
  ['no headings', offerRow(), 'No row of column headings'],
  ['no offers', sheetOf(), 'no offers'],
  ['an open quotation', sheetOf(offerRow(), '"open,a,b'), 'Row 3 has a quotation mark'],
  ['too many rows', sheetOf(...Array<string>(5001).fill('x')), 'at most 5000'],
])('a file with %s is refused with the cause', (_, content, words) => {
  expect(() => read(content)).toThrow(words);
});

test('any price survives being written in any of these locales', () => {
  const locales = fc.constantFrom('tr', 'en', 'de', 'fr');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), locales, (kurus, locale) => {
      const price = (kurus / 100).toLocaleString(locale);
      expect(read(sheetOf(offerRow({ price }))).rows[0]?.offer.priceTry).toBe(kurus / 100);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('whatever a cell holds, its row is either read or named as faulty', () => {
  const columns = fc.constantFrom('id', 'title', 'duration', 'price', 'includes', 'url', 'updated');
  fc.assert(
    fc.property(columns, fc.string({ unit: 'grapheme' }), (column, cell) => {
      const { rows, errors } = read(sheetOf(offerRow({ [column]: cell })));
      expect(rows.length + Math.sign(errors.length)).toBe(1);
    }),
    { seed: 6 },
  );
});
