import type { Transport } from './transport';

export function weatherCalls(_transport: Transport): object {
  return {};
}
