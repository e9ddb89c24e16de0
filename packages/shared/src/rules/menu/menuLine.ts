import { findFigures, foldInPlace, type Figure } from './menuFigures';
import { ASK_FOR_PRICE, hasNoticeWord, isHeading, isNotice, PORTION_WORD } from './menuWords';

/** Words and the amounts printed with them. Either can be missing. */
export interface MenuEntry {
  name: string;
  prices: Figure[];
  foreign: { text: string; value: number } | null;
  /** A closing number that was kept in the name, as a portion or vintage, but could be the price. */
  possiblePrice: number | null;
  /** The menu says to ask, so no price nearby is this dish's. */
  onRequest: boolean;
}

const SMALLEST_BARE_PRICE = 5;
const EDGE_CHARACTERS = ' .,:;-–—=/|*•·_';
const LETTER = /\p{L}/u;

function tidyName(text: string): string {
  if (!LETTER.test(text)) return '';
  const name = text.replace(/[…_]|[.·•\-–—=](?: ?[.·•\-–—=])+|\( *\)| \/(?=\S)/g, ' ').replace(/ +/g, ' ');
  let [start, end] = [0, name.length];
  while (start < end && `${EDGE_CHARACTERS})`.includes(name.charAt(start))) start += 1;
  while (end > start && `${EDGE_CHARACTERS}(`.includes(name.charAt(end - 1))) end -= 1;
  return name.slice(start, end);
}

function isPortionOrVintage({ kind, digits, value }: Figure): boolean {
  const isYear = /^(?:19[5-9]|20[0-3])\d$/.test(digits) && value % 50 !== 0;
  return kind === 'bare' && (isYear || value < SMALLEST_BARE_PRICE);
}

/** The number with no clear sign that ends the line, calories and foreign prices aside. */
function closingFigure(folded: string, figures: Figure[]): Figure | undefined {
  let end = folded.length;
  for (const figure of [...figures].reverse()) {
    if (LETTER.test(folded.slice(figure.end, end))) return undefined;
    if (figure.kind === 'bare' || figure.kind === 'garbled') return figure;
    if (figure.kind !== 'calories' && figure.kind !== 'foreign') return undefined;
    end = figure.start;
  }
  return undefined;
}

function choosePrices(folded: string, figures: Figure[], closing: Figure | undefined): Set<Figure> {
  const prices = new Set(figures.filter(({ kind }) => kind === 'lira'));
  if (closing && !isPortionOrVintage(closing)) prices.add(closing);
  for (let index = figures.length - 1; index > 0; index -= 1) {
    const [first, second] = [figures[index - 1], figures[index]];
    if (!first || !second || !prices.has(second) || isPortionOrVintage(first)) continue;
    const sharesSign = /^(?: ?\/ ?|[-–])$/.test(folded.slice(first.end, second.start));
    if (sharesSign && (first.kind === 'bare' || first.kind === 'garbled')) prices.add(first);
  }
  return prices;
}

function isWeightColumn(figure: Figure, next: Figure | undefined, prices: Set<Figure>): boolean {
  if (!next || !prices.has(next) || next.start > figure.end + 1) return false;
  return figure.kind === 'bare' && !isPortionOrVintage(figure);
}

/** In "Şarap kadeh 250 TL şişe 900 TL", the bottle is of the same wine. */
function completePortionName(name: string, previous: MenuEntry | undefined): string {
  if (!previous || PORTION_WORD.exec(foldInPlace(name))?.index !== 0) return name;
  const dish = previous.name.slice(0, PORTION_WORD.exec(foldInPlace(previous.name))?.index);
  return `${dish.trim()} ${name}`.trim();
}

function newEntry(name = '', onRequest = false): MenuEntry {
  return { name, prices: [], foreign: null, possiblePrice: null, onRequest };
}

function namesNoDish(folded: string, onRequest: boolean): boolean {
  return isNotice(folded) || (!onRequest && isHeading(folded));
}

function splitAtPrices(line: string, figures: Figure[], prices: Set<Figure>): MenuEntry[] {
  const lastPriceStart = Math.max(-1, ...[...prices].map(({ start }) => start));
  let entry = newEntry();
  const entries = [entry];
  let position = 0;
  figures.forEach((figure, index) => {
    const words = line.slice(position, figure.start);
    if (entry.prices.length > 0 && figure.start <= lastPriceStart && LETTER.test(words)) {
      entry = newEntry();
      entries.push(entry);
    }
    entry.name += words;
    const text = line.slice(figure.start, figure.end);
    if (prices.has(figure)) entry.prices.push(figure);
    else if (figure.kind === 'foreign') entry.foreign ??= { text, value: figure.value };
    else if (figure.kind !== 'calories' && !isWeightColumn(figure, figures[index + 1], prices))
      entry.name += text;
    position = figure.end;
  });
  entry.name += line.slice(position);
  entries.forEach((each, index) => {
    each.name = completePortionName(tidyName(each.name), entries[index - 1]);
  });
  return entries;
}

function without(match: RegExpExecArray | null, text: string): string {
  return match ? text.slice(0, match.index) + text.slice(match.index + match[0].length) : text;
}

/** One entry for most lines, several for a line that runs across columns, and none for a heading or notice. */
export function readMenuLine(printed: string): MenuEntry[] {
  const foldedInFull = foldInPlace(printed);
  const request = ASK_FOR_PRICE.exec(foldedInFull);
  const line = without(request, printed);
  const folded = without(request, foldedInFull);

  const onRequest = request !== null;
  const figures = /\d/.test(folded) ? findFigures(folded) : [];
  if (figures.length === 0) {
    const name = namesNoDish(folded, onRequest) ? '' : tidyName(line);
    return name ? [newEntry(name, onRequest)] : [];
  }

  const closing = hasNoticeWord(folded) ? undefined : closingFigure(folded, figures);
  const prices = choosePrices(folded, figures, closing);
  const hasAmount = prices.size > 0 || figures.some(({ kind }) => kind === 'foreign');
  if (!hasAmount && namesNoDish(folded, onRequest)) return [];

  const entries = splitAtPrices(line, figures, prices);
  for (const entry of entries) {
    entry.onRequest = onRequest;
    entry.possiblePrice = prices.size === 0 && closing ? closing.value : null;
  }
  return entries.filter(({ name }) => name || hasAmount);
}
