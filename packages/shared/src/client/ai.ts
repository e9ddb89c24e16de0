import type { Transport } from './transport';

export function aiCalls(_transport: Transport): object {
  return {};
}
