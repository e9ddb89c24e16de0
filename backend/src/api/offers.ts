import { offerSchema } from '@periyol/shared/schemas/offer';
import * as z from 'zod/mini';
import { cachedReply } from '../core/cachedReply';
import type { Context } from '../core/context';
import type { Api } from '../core/router';
import { listOffers } from '../services/editing/offers';

const offersSchema = z.array(offerSchema);

export function offersRouter(api: Api, { db }: Context): void {
  const sendOffers = cachedReply(db, offersSchema, () => listOffers(db));
  api.get(
    '/offers',
    { schema: { summary: "Every partner's tour offers", response: { 200: offersSchema } } },
    (_, reply) => sendOffers(reply),
  );
}
