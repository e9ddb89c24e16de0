import type { Transport } from './transport';

export function deletionCalls(_transport: Transport): object {
  return {};
}
