import type { Point } from '@periyol/shared/rules/geo';
import type { RoadTime } from '@periyol/shared/schemas/routeTime';
import * as z from 'zod';
import type { Settings } from '../../core/settings';
import { fetchJson } from './upstream';

/** Unless told otherwise, Valhalla silently moves a point up to 35 km to reach a road. */
const SNAP_LIMIT_METRES = 500;
const TIMEOUT_MS = 4000;
const COSTING = { walk: 'pedestrian', drive: 'auto' } as const;
/** Too far, unconnected regions, no road nearby, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 442];

const replySchema = z.union([
  z.object({
    trip: z.object({
      summary: z.object({ time: z.number().min(0).max(1e7), length: z.number().nonnegative() }),
    }),
  }),
  z.object({ error_code: z.literal(NO_ROUTE_CODES) }),
]);

export interface Valhalla {
  /** Null when no road joins the two points. */
  route(from: Point, to: Point, mode: keyof typeof COSTING): Promise<RoadTime | null>;
}

export function createValhalla({ valhallaUrl }: Settings): Valhalla | null {
  if (!valhallaUrl) return null;
  return {
    async route(from, to, mode) {
      const json = {
        locations: [from, to].map(({ lat, lon }) => ({ lat, lon, search_cutoff: SNAP_LIMIT_METRES })),
        costing: COSTING[mode],
        units: 'kilometers',
        directions_type: 'none',
      };
      const reply = await fetchJson(
        { name: 'Valhalla', url: `${valhallaUrl}/route`, json, timeoutMs: TIMEOUT_MS, alsoAccept: [400] },
        replySchema,
      );
      if (!('trip' in reply)) return null;
      const { time, length } = reply.trip.summary;
      return { minutes: Math.round(time / 60), km: length };
    },
  };
}
