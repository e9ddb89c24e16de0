import { translationSchema, type Translation, type TranslationRequest } from '../schemas/translation';
import type { Transport } from './transport';

export function translateCalls(transport: Transport): (request: TranslationRequest) => Promise<Translation> {
  return (request) => transport.post('/translate', request, translationSchema);
}
