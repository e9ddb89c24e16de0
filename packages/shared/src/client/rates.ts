import type { Transport } from './transport';

export function ratesCalls(_transport: Transport): object {
  return {};
}
