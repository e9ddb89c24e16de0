import { gunzipSync } from 'node:zlib';
import type { PushMessage } from '@periyol/backend/services/providers/expoPush';
import type { FastifyInstance } from 'fastify';

interface Controls {
  /** Every message that was given a ticket, oldest first. */
  sent: PushMessage[];
  /** Runs when a batch has been accepted and its reply has not left yet. */
  beforeReply?: () => unknown;
}

const NOT_REGISTERED = {
  status: 'error',
  message: 'Not registered',
  details: { error: 'DeviceNotRegistered' },
};

/**
 * Expo's push service. A token's name sets its fate: `dead` fails in the ticket, `uninstalled` in the
 * receipt, and `foreign` belongs to another project.
 */
export function expoPushStandIn(server: FastifyInstance): Controls {
  const controls: Controls = { sent: [] };

  server.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, ({ headers }, body, done) =>
    done(null, JSON.parse(String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body))),
  );

  server.post<{ Body: PushMessage[] }>('/--/api/v2/push/send', async ({ body }, reply) => {
    const refuse = (code: string, details?: object): unknown =>
      reply.code(400).send({ errors: [{ code, message: code, details }] });
    const tokens = body.map(({ to }) => to);
    const foreign = tokens.filter((token) => token.includes('foreign'));
    const own = tokens.filter((token) => !foreign.includes(token));
    if (body.length > 100) return refuse('PUSH_TOO_MANY_NOTIFICATIONS');
    if (foreign.length > 0 && own.length > 0) return refuse('PUSH_TOO_MANY_EXPERIENCE_IDS', { own, foreign });

    const data = body.map((message) =>
      message.to.includes('dead')
        ? NOT_REGISTERED
        : { status: 'ok', id: String(controls.sent.push(message) - 1) },
    );
    await controls.beforeReply?.();
    return { data };
  });

  server.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => {
    const receipts = body.ids.flatMap((id) => {
      const token = controls.sent[Number(id)]?.to;
      return token ? [[id, token.includes('uninstalled') ? NOT_REGISTERED : { status: 'ok' }] as const] : [];
    });
    return { data: Object.fromEntries(receipts) };
  });

  server.get('/control/latest', () => ({ message: controls.sent.at(-1) }));
  return controls;
}
