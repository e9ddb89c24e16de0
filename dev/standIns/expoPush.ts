import type { FastifyInstance } from 'fastify';
import type { StandInWorld } from './frame';

export function expoPushStandIn(_server: FastifyInstance, _world: StandInWorld): object {
  return {};
}
