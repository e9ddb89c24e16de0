import type { Transport } from './transport';

export function balloonsCalls(_transport: Transport): object {
  return {};
}
