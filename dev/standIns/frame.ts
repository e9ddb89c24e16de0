import { once } from 'node:events';
import type { Clock } from '@periyol/backend/core/clock';
import Fastify, { type FastifyInstance } from 'fastify';

const MAX_RECORDED_REQUESTS = 1000;
const NONSENSE = '<!doctype html><title>Maintenance</title><p>We will be back shortly.</p>';

export const FAULTS = ['none', 'slow', 'refuse', 'nonsense'] as const;
export type Fault = (typeof FAULTS)[number];

export interface StandInWorld {
  clock: Clock;
  mapExtract?: string;
}

interface RecordedRequest {
  method: string;
  url: string;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface StandIn<Controls> {
  url: string;
  server: FastifyInstance;
  /** `slow` never answers, `refuse` answers 503, and `nonsense` answers 200 with a maintenance page. */
  fault: Fault;
  /** The latest requests, oldest first. */
  requests: RecordedRequest[];
  /** Whatever the provider's stand-in offers for setting its answers. */
  controls: Controls;
}

/**
 * Serves one provider's wire format on a free loopback port. Routes under /control belong to the dev panel,
 * so they are neither recorded nor made to fail.
 */
export async function startStandIn<Controls>(
  addRoutes: (server: FastifyInstance, world: StandInWorld) => Controls | Promise<Controls>,
  world: StandInWorld,
): Promise<StandIn<Controls>> {
  const server = Fastify({ forceCloseConnections: true });
  const state: Pick<StandIn<Controls>, 'fault' | 'requests'> = { fault: 'none', requests: [] };

  server.addHook('preHandler', async ({ method, url, headers, body }, reply) => {
    if (url.startsWith('/control')) return;
    if (state.requests.push({ method, url, headers, body }) > MAX_RECORDED_REQUESTS) state.requests.shift();
    if (state.fault === 'refuse') return reply.code(503).send({ error: 'The stand-in was told to refuse.' });
    if (state.fault === 'nonsense') return reply.type('text/html').send(NONSENSE);
    if (state.fault === 'slow') await once(reply.hijack().raw, 'close');
  });

  const controls = await addRoutes(server, world);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(state, { url, server, controls });
}
