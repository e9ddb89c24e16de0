import { pushRegistrationSchema, pushRemovalSchema, pushReplySchema } from '@periyol/shared/schemas/push';
import type { Context } from '../core/context';
import { requireProvider } from '../core/errors';
import type { Api } from '../core/router';
import { subscribe, unsubscribe } from '../services/push/subscriptions';

const LIMITS = { bodyLimit: 1024, config: { rateLimit: { max: 120, timeWindow: 60_000 } } };

export function pushRouter(api: Api, { db, clock, providers }: Context): void {
  api.post(
    '/push/register',
    {
      ...LIMITS,
      schema: {
        summary: 'Turns on the morning alert for an install, or changes its token or language',
        body: pushRegistrationSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ body }) => {
      requireProvider(providers.expoPush && providers.slotAuthority, 'The morning alert');
      await subscribe(db, body, clock.now());
      return { registered: true };
    },
  );

  api.post(
    '/push/unregister',
    {
      ...LIMITS,
      schema: {
        summary: "Deletes an install's push token",
        body: pushRemovalSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ body }) => {
      await unsubscribe(db, body.installId);
      return { registered: false };
    },
  );
}
