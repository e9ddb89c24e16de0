import { explainError } from '@periyol/backend/core/process';
import type { Actor } from '@valhallajs/valhallajs';
import type { FastifyInstance } from 'fastify';
import type { StandInWorld } from './frame';
import { loadValhalla } from './valhallaEngine';

const NO_ROAD_NEARBY = { error_code: 171, error: 'No suitable edges near location' };

async function loadOrExplain(extract: string): Promise<Actor | undefined> {
  try {
    return await loadValhalla(extract);
  } catch (error) {
    console.warn(
      `Valhalla cannot run here, so travel times are straight-line estimates. ${explainError(error)}`,
    );
    return undefined;
  }
}

/** Puts Valhalla's HTTP interface in front of its real engine. With no extract it knows no roads. */
export function valhallaStandIn(server: FastifyInstance, { mapExtract }: StandInWorld): void {
  const loading = mapExtract ? loadOrExplain(mapExtract) : undefined;

  server.post('/route', async ({ body }, reply) => {
    const engine = await loading;
    if (!engine) return reply.code(400).send(NO_ROAD_NEARBY);
    return engine
      .route(body as object)
      .catch(({ code, message }: Error & { code?: number }) =>
        reply.code(400).send({ error_code: code, error: message }),
      );
  });

  server.get('/status', async () => ({ has_tiles: Boolean(await loading) }));
}
