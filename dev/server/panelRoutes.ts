import type { Api } from '@periyol/backend/core/router';
import * as z from 'zod';
import type { StandIns } from '../standIns';
import { FAULTS } from '../standIns/frame';

interface Levers {
  standIns: StandIns;
  moveClock: (offsetMs: number) => void;
  /** Makes the backend read its providers now, rather than at their next turn. */
  refresh: () => Promise<void>;
}

/** What the preview's panel uses to move the backend's clock and to steer the stand-ins. */
export function addPanelRoutes(app: Api, { standIns, moveClock, refresh }: Levers): void {
  const nameSchema = z.enum(Object.keys(standIns) as (keyof StandIns)[]);

  app.post(
    '/dev/clock',
    { schema: { hide: true, body: z.object({ offsetMs: z.int() }) } },
    async ({ body }) => {
      moveClock(body.offsetMs);
      await refresh();
    },
  );

  app.post(
    '/dev/faults',
    { schema: { hide: true, body: z.partialRecord(nameSchema, z.enum(FAULTS)) } },
    ({ body }) => {
      for (const name of nameSchema.options) standIns[name].fault = body[name] ?? standIns[name].fault;
      // Not awaited, since a provider that was just told to be slow would hold up the panel.
      refresh().catch(console.error);
      return Object.fromEntries(nameSchema.options.map((name) => [name, standIns[name].fault]));
    },
  );

  app.post(
    '/dev/stand-ins/:name',
    {
      schema: {
        hide: true,
        params: z.object({ name: nameSchema }),
        body: z.object({ path: z.string().startsWith('/control'), body: z.looseObject({}).optional() }),
      },
    },
    async ({ params, body: { path, body } }, reply) => {
      const answer = await standIns[params.name].server.inject({
        method: body ? 'POST' : 'GET',
        url: path,
        body,
      });
      if (body) await refresh();
      return reply.code(answer.statusCode).type('application/json').send(answer.body);
    },
  );
}
