import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';

export type ListName = keyof typeof LISTS;

/** Each list's groups. The first needs no heading, and `counted` are those behind the figure on its chip. */
export const LISTS = {
  sights: { groups: ['sight', 'viewpoint', 'sunset', 'atv'], counted: 1 },
  regions: { groups: ['regions'], counted: 1 },
  museums: { groups: ['museum', 'underground'], counted: 2 },
  trails: { groups: ['trails'], counted: 1 },
  food: { groups: ['food'], counted: 1 },
  transport: { groups: ['terminals', 'transport'], counted: 2 },
} as const satisfies Record<string, { groups: ListedEntry['group'][]; counted: number }>;

export type Row = { key: string } & (
  { heading: 'viewpoint' | 'sunset' | 'atv' | 'underground' | 'transport' } | { entries: ListedEntry[] }
);

export function countOf(list: ListName, listing: ListedEntry[]): number {
  const groups: string[] = LISTS[list].groups.slice(0, LISTS[list].counted);
  return listing.filter(({ group }) => groups.includes(group)).length;
}

export function inRows(entries: ListedEntry[], columns: number, keyPrefix: string): Row[] {
  return Array.from({ length: Math.ceil(entries.length / columns) }, (_, row) => ({
    key: `${keyPrefix}${row}`,
    entries: entries.slice(row * columns, (row + 1) * columns),
  }));
}

export function rowsOf(list: ListName, listing: ListedEntry[], columns: number): Row[] {
  const rowsFor = (wanted: ListedEntry['group']): Row[] =>
    inRows(
      listing.filter(({ group }) => group === wanted),
      columns,
      wanted,
    );
  const [first, ...headed] = LISTS[list].groups;
  return [
    ...rowsFor(first),
    ...headed.flatMap((heading) => {
      const rows = rowsFor(heading);
      return rows.length > 0 ? [{ key: heading, heading }, ...rows] : [];
    }),
  ];
}
