import { toAsciiDigits } from './digits';
import { readLiraAmount } from './menu/liraAmount';

/** An amount as it is typed, half-finished ("12," or ".5") included. "4.628" is thousands, except in dinars. */
export function readTypedAmount(text: string, currency: string): number | null {
  const figure = toAsciiDigits(text.normalize('NFKC'))
    .trim()
    .replace('٫', ',')
    .replace(/^[.,]/, '0$&')
    .replace(/[.,]$/, '');
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  if (maximumFractionDigits === 3 && /^\d{1,7}[.,]\d{3}$/.test(figure))
    return Number(figure.replace(',', '.'));
  return readLiraAmount(figure);
}
