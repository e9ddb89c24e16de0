import type { Language } from '../rules/languages';
import { pushReplySchema } from '../schemas/push';
import type { Transport } from './transport';

export function pushCalls(transport: Transport): {
  register(token: string, lang: Language): Promise<{ registered: boolean }>;
  unregister(): Promise<{ registered: boolean }>;
} {
  const { installId } = transport;
  return {
    register: (token, lang) => transport.post('/push/register', { installId, token, lang }, pushReplySchema),
    unregister: () => transport.post('/push/unregister', { installId }, pushReplySchema),
  };
}
