import * as z from 'zod';
import type { Context } from '../core/context';
import type { Api } from '../core/router';
import { currentEdition } from '../services/editions';
import { providerReads } from '../services/providerReads';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  edition: z.int().nullable(),
  providers: z.array(
    z.object({
      provider: z.string(),
      succeededAt: z.date().nullable(),
      failedAt: z.date().nullable(),
      failure: z.string().nullable(),
    }),
  ),
});

export function healthRouter(api: Api, { db }: Context): void {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether this copy can serve, and how the last read of each provider went',
        description:
          'A failing provider makes it "degraded" with status 200. Only a lost database gives 503.',
        response: { 200: healthSchema },
      },
    },
    async (): Promise<z.infer<typeof healthSchema>> => {
      const [edition, providers] = await Promise.all([currentEdition(db), providerReads(db)]);
      const failing = providers.some(({ failedAt }) => failedAt !== null);
      return { status: failing ? 'degraded' : 'ok', edition: edition?.number ?? null, providers };
    },
  );
}
