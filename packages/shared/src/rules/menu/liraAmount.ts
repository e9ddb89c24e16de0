import { toAsciiDigits } from '../digits';

const MAX_LIRA = 9_999_999;

// Thousands are grouped by one separator throughout, and kuruş follow a different one.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})?)(?:(?!\2)[.,](\d{1,2}))?$/;
const UNGROUPED = /^(\d{1,7})(?:[.,](\d{1,2}))?$/;
const IN_WORDS = /^(\d{1,3}(?:[.,]\d)?) ?bin(?: (\d{1,3}))?$/i;

function valueOf(figure: string): number | null {
  const grouped = GROUPED.exec(figure);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  const ungrouped = UNGROUPED.exec(figure);
  if (ungrouped) return Number(`${ungrouped[1]}.${ungrouped[2] ?? 0}`);
  const inWords = IN_WORDS.exec(figure);
  if (inWords) return Math.round(Number(inWords[1]?.replace(',', '.')) * 1000) + Number(inWords[2] ?? 0);
  return null;
}

/** Reads 1.250,50 and 1,250.50 alike: a separator before three digits groups thousands, as lira has two decimals. */
export function readLiraAmount(text: string): number | null {
  const value = valueOf(
    toAsciiDigits(text)
      .replace('٫', ',')
      .replace(/(?:\s|₺|tl)+/gi, ' ')
      .trim(),
  );
  return value !== null && value <= MAX_LIRA ? value : null;
}
