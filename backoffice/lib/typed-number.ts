import { toAsciiDigits } from '@periyol/shared/rules/digits';
import { readLiraAmount } from '@periyol/shared/rules/menu/liraAmount';

/** Takes a comma or a point before decimals. Only money may group thousands: 38.643 is a latitude. */
export function readTypedNumber(text: string, isMoney: boolean): number | null {
  if (isMoney) return readLiraAmount(text);
  const plain = toAsciiDigits(text).trim().replace(',', '.');
  return /^\d+\.?\d*$/.test(plain) ? Number(plain) : null;
}
