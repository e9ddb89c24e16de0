import { straightenPage, type PlacedText, type TextFragment } from './pageLayout';
import { isPriceAlone } from './parseMenu';

export interface PageText {
  /** In reading order, each with the prices that were printed on its row. */
  lines: string[];
  /** Amounts whose row could not be told. They are for the user to place. */
  unpairedPrices: string[];
}

// All in text heights.
const SAME_ROW = 0.45;
const NEXT_ROW = 2.5;
const COLUMN_WIDTH = 5;

function isWithin(heights: number, a: PlacedText, b: PlacedText): boolean {
  return Math.abs(a.middle - b.middle) <= heights * Math.max(a.height, b.height);
}

function isStacked(a: PlacedText, b: PlacedText): boolean {
  return a.start < b.end && b.start < a.end;
}

function precedesOnRow(a: PlacedText, b: PlacedText): boolean {
  return a.end <= b.start + b.height && a.start < b.start && isWithin(SAME_ROW, a, b);
}

function meanStart(texts: PlacedText[]): number {
  return texts.reduce((sum, { start }) => sum + start, 0) / texts.length;
}

function ownerOf(price: PlacedText, names: PlacedText[]): PlacedText | undefined {
  const [nearest, next] = names.filter((name) => precedesOnRow(name, price)).sort((a, b) => b.end - a.end);
  return nearest && next && isStacked(nearest, next) ? undefined : nearest;
}

/** A column that sticks out past its names has slipped by a row, so every match in it would be crossed. */
function slippedWith(stray: PlacedText, prices: PlacedText[]): PlacedText[] {
  const column = prices.filter((price) => isStacked(price, stray)).sort((a, b) => a.middle - b.middle);
  if (column.at(-1) === stray) column.reverse();
  const [first, second, third] = column;
  if (first !== stray || !second) return [];
  const standsApart =
    third && Math.abs(second.middle - stray.middle) > 2 * Math.abs(third.middle - second.middle);
  return standsApart ? [] : column;
}

/** Where the page's second and later columns begin: at names that follow another name on two rows or more. */
function columnStarts(names: PlacedText[]): number[] {
  const following = names
    .filter((name) => names.some((other) => precedesOnRow(other, name)))
    .sort((a, b) => a.start - b.start);
  const isNear = (a: PlacedText, b: PlacedText | undefined): boolean =>
    b !== undefined && Math.abs(a.start - b.start) < COLUMN_WIDTH * a.height;
  return following
    .filter((name, index) => !isNear(name, following[index - 1]) && isNear(name, following[index + 1]))
    .map(({ start, height }) => start - height);
}

/** Rebuilds a menu's lines from fragments in any order. A price joins the name on its row or is left unpaired. */
export function pairByPosition(fragments: readonly TextFragment[]): PageText {
  const { placed, sideways } = straightenPage(fragments.filter(({ text }) => text.trim()));
  const prices = placed.filter(({ text }) => isPriceAlone(text));
  const names = placed.filter((each) => !prices.includes(each));
  if (sideways && meanStart(prices) < meanStart(names)) {
    for (const each of placed) [each.start, each.end] = [-each.end, -each.start];
  }

  const owners = new Map(prices.map((price) => [price, ownerOf(price, names)]));
  const ownerless = prices.filter((price) => !owners.get(price));
  // A price set under its name stays a line of its own, which `parseMenu` joins.
  const ownLines = ownerless.filter((price) =>
    names.some((name) => isStacked(name, price) && isWithin(NEXT_ROW, name, price)),
  );
  for (const stray of ownerless.filter((price) => !ownLines.includes(price))) {
    for (const price of slippedWith(stray, prices)) owners.delete(price);
  }

  const starts = columnStarts(names);
  const columnOf = ({ start }: PlacedText): number => starts.filter((each) => each <= start).length;
  const rowOf = (name: PlacedText): PlacedText[] =>
    [name, ...prices.filter((price) => owners.get(price) === name)].sort((a, b) => a.start - b.start);
  return {
    lines: [...names, ...ownLines]
      .sort((a, b) => columnOf(a) - columnOf(b) || a.middle - b.middle)
      .map((name) => {
        const [words, ...amounts] = rowOf(name).map(({ text }) => text.trim());
        return `${words} ${amounts.join(separatorFor(amounts))}`.trim();
      }),
    unpairedPrices: prices
      .filter((price) => !owners.get(price) && !ownLines.includes(price))
      .sort((a, b) => a.middle - b.middle)
      .map(({ text }) => text.trim()),
  };
}

/** Columns printed alike are two prices. A plain number before a signed one is a weight, which `parseMenu` drops. */
function separatorFor(amounts: string[]): string {
  return new Set(amounts.map((amount) => /^[\d.]+$/.test(amount))).size === 1 ? ' / ' : ' ';
}
