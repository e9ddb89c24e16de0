import * as z from 'zod/mini';
import { routeSchema, type Route } from '../../schemas/route';
import { MAX_ROUTE_FILE_BYTES } from './routeLimits';

const FORMAT = 'periyol-route';
const VERSION = 1;

const envelopeSchema = z.looseObject({ format: z.literal(FORMAT) });

export type RouteFileFault = 'tooLarge' | 'notARoute' | 'damaged' | 'newer';

export function writeRouteFile(route: Route): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, route });
}

export function readRouteFile(text: string): { route: Route } | { fault: RouteFileFault } {
  if (text.length > MAX_ROUTE_FILE_BYTES) return { fault: 'tooLarge' };
  let json: unknown;
  try {
    // Trimming also drops the byte-order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    return { fault: text.includes(FORMAT) ? 'damaged' : 'notARoute' };
  }

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { fault: 'notARoute' };
  if (typeof envelope.version === 'number' && envelope.version > VERSION) return { fault: 'newer' };
  const route = envelope.version === VERSION && routeSchema.safeParse(envelope.route).data;
  return route ? { route } : { fault: 'damaged' };
}

/** The route's name without anything that a file system or a mail client could trip over. */
export function routeFileName({ name }: Route, extension: string): string {
  const stem = name
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replaceAll(' ', '-');
  return `${stem || 'periyol'}.${extension}`;
}
