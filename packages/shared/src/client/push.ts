import type { Transport } from './transport';

export function pushCalls(_transport: Transport): object {
  return {};
}
