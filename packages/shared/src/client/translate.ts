import type { Transport } from './transport';

export function translateCalls(_transport: Transport): object {
  return {};
}
