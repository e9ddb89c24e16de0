import { translationSchema, type TranslationResult, type TranslationRequest } from '../schemas/translation';
import type { Transport } from './transport';

export function translateCalls(
  transport: Transport,
): (request: TranslationRequest) => Promise<TranslationResult> {
  return (request) => transport.post('/translate', request, translationSchema);
}
