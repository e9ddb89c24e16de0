import { toAsciiDigits } from '../digits';
import { describePrices, doubtAbout, type PriceDoubt } from './menuDoubts';
import { foldInPlace } from './menuFigures';
import { readMenuLine, type MenuEntry } from './menuLine';
import { PER_KILO } from './menuWords';

export interface MenuItem {
  /** As printed, with its size or count. */
  name: string;
  /** The description printed under the name. */
  detail: string | null;
  /** Null when no lira amount is printed; never zero. */
  priceTry: number | null;
  /** Further amounts for the same dish, as for a full portion or a bottle. */
  otherPricesTry: number[];
  /** An amount in another currency, as printed. */
  foreignPrice: string | null;
  perKilo: boolean;
  doubt: PriceDoubt | null;
}

interface Dish extends MenuEntry {
  detail?: string;
  /** Its price stood alone under several names that had none. */
  looselyPaired?: boolean;
}

function cleanLines(text: string): string[] {
  return toAsciiDigits(text.normalize('NFC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

function awaitsPrice(dish: Dish | undefined): boolean {
  return dish !== undefined && dish.prices.length === 0 && !dish.foreign && !dish.onRequest;
}

function describes(text: string, { name }: Dish): boolean {
  if (text.startsWith('(') || text.split(', ', 3).length === 3) return true;
  return /^\p{Ll}/u.test(text) && /^\p{Lu}/u.test(name) && text.split(' ', 3).length === 3;
}

function joinDescriptions(entries: MenuEntry[]): Dish[] {
  const dishes: Dish[] = [];
  for (const entry of entries) {
    const above = dishes.at(-1);
    if (above?.name && describes(entry.name, above) && (awaitsPrice(entry) || awaitsPrice(above))) {
      above.detail = above.detail ? `${above.detail} ${entry.name}` : entry.name;
      above.prices.push(...entry.prices);
      above.foreign ??= entry.foreign;
    } else dishes.push(entry);
  }
  return dishes;
}

/** Gives amounts that stand alone to the name above, unless the order leaves room for another owner. */
function joinLoosePrices(entries: Dish[]): Dish[] {
  entries.forEach((dish, index) => {
    if (!dish.name || !awaitsPrice(dish)) return;
    let end = index + 1;
    while (entries[end]?.name === '') end += 1;
    const below = entries.slice(index + 1, end);
    const above = entries[index - 1];
    const pricesMayComeFirst = above?.name === '' && !awaitsPrice(above);
    const hasRival = above?.name !== '' && awaitsPrice(above);
    if (pricesMayComeFirst || (hasRival && below.length > 1)) return;
    for (const loose of below) {
      dish.prices.push(...loose.prices.splice(0));
      dish.foreign ??= loose.foreign;
      dish.looselyPaired = hasRival;
      loose.foreign = null;
    }
  });
  return entries.filter(({ name }) => name);
}

/** True for text such as "₺300" that holds an amount and no name. */
export function isPriceAlone(text: string): boolean {
  const entries = cleanLines(text).flatMap(readMenuLine);
  return entries.length > 0 && entries.every(({ name }) => !name);
}

/** The dishes of a menu with their lira prices. Headings and notices give no item. */
export function parseMenu(text: string): MenuItem[] {
  // Nothing is joined across a heading or a notice.
  const sections: MenuEntry[][] = [[]];
  for (const line of cleanLines(text)) {
    const entries = readMenuLine(line);
    if (entries.length > 0) sections.at(-1)?.push(...entries);
    else if (/\p{L}/u.test(line)) sections.push([]);
  }
  const dishes = sections.flatMap((entries) => joinLoosePrices(joinDescriptions(entries)));
  const context = describePrices(dishes, text);
  return dishes.map((dish) => ({
    name: dish.name,
    detail: dish.detail ?? null,
    priceTry: dish.prices[0]?.value ?? null,
    otherPricesTry: dish.prices.slice(1).map(({ value }) => value),
    foreignPrice: dish.foreign?.text ?? null,
    perKilo: dish.prices.length > 0 && PER_KILO.test(foldInPlace(dish.name)),
    doubt:
      doubtAbout(dish, context) ?? (dish.looselyPaired ? { reason: 'unclear', alternativeTry: null } : null),
  }));
}
