import * as z from 'zod/mini';
import { offerSchema, type Offer } from '../schemas/offer';
import type { Transport } from './transport';

// Not strict, so that a later backend can add a field without emptying Book on older phones.
const offersSchema = z.array(z.object(offerSchema.shape));

export function offersCalls(transport: Transport): { list(): Promise<Offer[]> } {
  return { list: () => transport.get('/offers', offersSchema) };
}
