import type { FastifyInstance } from 'fastify';
import { boardsUpTo, type FlagDay } from './flagDays';
import { MAINTENANCE_PAGE, renderFlagPage } from './flagPage';
import type { StandInWorld } from './frame';

interface Controls {
  day: FlagDay;
  /** Served instead of the day's page. */
  page?: string;
}

export function slotAuthorityStandIn(server: FastifyInstance, { clock }: StandInWorld): Controls {
  const controls: Controls = { day: 'green' };
  server.get('/', (_, reply) => {
    const board = boardsUpTo(clock.now(), controls.day).at(-1);
    return reply.type('text/html').send(controls.page ?? (board ? renderFlagPage(board) : MAINTENANCE_PAGE));
  });
  server.post<{ Body: Controls }>('/control/flag', ({ body }) => Object.assign(controls, body));
  return controls;
}
