import { deletionReplySchema } from '../schemas/deletion';
import type { Transport } from './transport';

export function deletionCalls(transport: Transport): { request(): Promise<unknown> } {
  return {
    request: () => transport.post('/delete', { installId: transport.installId }, deletionReplySchema),
  };
}
