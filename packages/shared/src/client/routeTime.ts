import { routeTimeReplySchema, type RoadLeg, type RoadTime } from '../schemas/routeTime';
import type { Transport } from './transport';

interface RouteTimeCalls {
  forLegs(legs: readonly RoadLeg[]): Promise<(RoadTime | null)[]>;
}

export function routeTimeCalls(transport: Transport): RouteTimeCalls {
  return {
    async forLegs(legs) {
      // A leg's ends may be whole places; only their coordinates are sent.
      const bare = legs.map(({ from, to, mode }) => ({
        from: { lat: from.lat, lon: from.lon },
        to: { lat: to.lat, lon: to.lon },
        mode,
      }));
      return (await transport.post('/route-time', { legs: bare }, routeTimeReplySchema)).legs;
    },
  };
}
