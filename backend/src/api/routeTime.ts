import { routeTimeReplySchema, routeTimeRequestSchema } from '@periyol/shared/schemas/routeTime';
import type { Context } from '../core/context';
import { requireProvider } from '../core/errors';
import type { Api } from '../core/router';
import { createRoadTimes } from '../services/roadTimes';

export function routeTimeRouter(api: Api, { providers: { valhalla } }: Context): void {
  const roadTimes = valhalla && createRoadTimes(valhalla);

  api.post(
    '/route-time',
    {
      config: { rateLimit: { max: 240, timeWindow: 60_000 } },
      schema: {
        summary: 'Walking and driving times by road, for up to 50 legs inside the region',
        body: routeTimeRequestSchema,
        response: { 200: routeTimeReplySchema },
      },
    },
    async ({ body }) => {
      const roadTimeOf = requireProvider(roadTimes, 'Routing');
      return { legs: await Promise.all(body.legs.map(roadTimeOf)) };
    },
  );
}
