import type { Point } from '@periyol/shared/rules/geo';
import * as z from 'zod/mini';
import { UnreadableFile } from './UnreadableFile';

const positionsSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));

const nodeSchema = z.object({
  type: z.string(),
  coordinates: z.optional(z.unknown()),
  geometry: z.optional(z.unknown()),
  geometries: z.optional(z.array(z.unknown())),
  features: z.optional(z.array(z.unknown())),
});

function linesIn(node: unknown): z.infer<typeof positionsSchema>[] {
  const { type, coordinates, geometry, geometries, features } = nodeSchema.parse(node);
  if (type === 'LineString') return [positionsSchema.parse(coordinates)];
  if (type === 'MultiLineString') return z.array(positionsSchema).parse(coordinates);
  return (features ?? geometries ?? (geometry ? [geometry] : [])).flatMap(linesIn);
}

export function geoJsonLines(text: string): Point[][] {
  try {
    return linesIn(JSON.parse(text)).map((line) => line.map(([lon, lat]) => ({ lat, lon })));
  } catch (cause) {
    const fault =
      cause instanceof SyntaxError
        ? 'it is damaged or cut short'
        : 'a type is missing, or a position is not two numbers';
    throw new UnreadableFile(`This file is not valid GeoJSON: ${fault}. Export it again.`, { cause });
  }
}
