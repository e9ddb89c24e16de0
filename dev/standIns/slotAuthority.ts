import type { FastifyInstance } from 'fastify';
import type { StandInWorld } from './frame';

export function slotAuthorityStandIn(_server: FastifyInstance, _world: StandInWorld): object {
  return {};
}
