import type { Figure } from './menuFigures';
import type { MenuEntry } from './menuLine';

/** Why an amount should be compared with the menu, and what else it could be. */
export interface PriceDoubt {
  reason: 'misread-sign' | 'unclear' | 'outlier';
  alternativeTry: number | null;
}

export interface PriceContext {
  /** Null when the menu has too few prices to say what is usual. */
  median: number | null;
  printsSign: boolean;
}

const FEWEST_PRICES_FOR_MEDIAN = 3;
// Tea can cost a twentieth of a main course, so the low side is wider.
const OUTLIER = { timesAbove: 6, timesBelow: 30 };
const SMALLEST_UNLIKELY_FOREIGN_PRICE = 50;

export function describePrices(entries: MenuEntry[], text: string): PriceContext {
  const figures = entries.flatMap(({ prices }) => prices);
  const values = figures.map(({ value }) => value).sort((a, b) => a - b);
  return {
    median: values.length < FEWEST_PRICES_FOR_MEDIAN ? null : (values[Math.floor(values.length / 2)] ?? null),
    printsSign:
      text.includes('₺') ||
      figures.some(({ kind }) => kind === 'garbled') ||
      figures.filter((figure) => withoutMisreadSign(figure, false)).length > figures.length / 2,
  };
}

/** Text recognition turns ₺650 into 5650 and 650₺ into 6506. Real prices mostly end in 0 or 5. */
function withoutMisreadSign({ kind, digits }: Figure, printsSign: boolean): number | null {
  if (kind === 'lira' || !/^\d{3,}$/.test(digits)) return null;
  if (/[05][1-46-9]$|\d\d[05]5$/.test(digits)) return Number(digits.slice(0, -1));
  const signIsMissing = kind === 'bare' && (printsSign || digits.length > 3);
  if (!signIsMissing) return null;
  return Number(digits[1] === '0' ? digits.slice(0, -1) : digits.slice(1));
}

export function doubtAbout(entry: MenuEntry, { median, printsSign }: PriceContext): PriceDoubt | null {
  const { prices, foreign, possiblePrice } = entry;
  const [price] = prices;
  if (!price) {
    if (foreign && /[$£]/.test(foreign.text) && foreign.value >= SMALLEST_UNLIKELY_FOREIGN_PRICE) {
      return { reason: 'misread-sign', alternativeTry: foreign.value };
    }
    return possiblePrice === null ? null : { reason: 'unclear', alternativeTry: possiblePrice };
  }
  const alternativeTry = withoutMisreadSign(price, printsSign && prices.length === 1);
  if (alternativeTry) return { reason: 'misread-sign', alternativeTry };
  if (prices.some((each) => withoutMisreadSign(each, false)))
    return { reason: 'misread-sign', alternativeTry: null };
  const lastGroup = /^\d+ (\d{3})/.exec(price.digits)?.[1];
  if (lastGroup) return { reason: 'unclear', alternativeTry: Number(lastGroup) || null };
  if (/,\d{3}$/.test(price.digits) || (price.kind === 'bare' && /[.,]\d$/.test(price.digits))) {
    return { reason: 'unclear', alternativeTry: null };
  }
  const isOutlier = ({ value }: Figure): boolean =>
    median !== null && (value > median * OUTLIER.timesAbove || value < median / OUTLIER.timesBelow);
  return prices.some(isOutlier) ? { reason: 'outlier', alternativeTry: null } : null;
}
