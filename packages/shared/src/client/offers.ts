import type { Transport } from './transport';

export function offersCalls(_transport: Transport): object {
  return {};
}
