export const HEADINGS =
  'Id,Title,Operator,Category,Tier,Duration,Price,Per,Includes,Cancellation,Booking URL,Updated';

const CELLS = {
  id: 'sunset-ride',
  title: 'Sunset ride',
  operator: 'Örnek Tur',
  category: 'atv',
  tier: 'budget',
  duration: '90',
  price: '1250.50',
  per: 'person',
  includes: 'Helmet | Guide',
  cancellation: 'Free until the day before.',
  url: 'https://example.com/ride',
  updated: '2027-04-15',
};

export function offerRow(cells: Partial<typeof CELLS> = {}) {
  return Object.values({ ...CELLS, ...cells })
    .map((cell) => `"${cell.replaceAll('"', '""')}"`)
    .join(',');
}

export function sheetOf(...rows: string[]) {
  return [HEADINGS, ...rows].join('\n');
}
