import * as z from 'zod/mini';
import { latitudeSchema, longitudeSchema } from './basics';
import { travelModeSchema } from './readyPlan';

export const MAX_LEGS_PER_REQUEST = 50;

const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
const roadLegSchema = z.object({ from: pointSchema, to: pointSchema, mode: travelModeSchema });
export type RoadLeg = z.infer<typeof roadLegSchema>;

const roadTimeSchema = z.object({
  minutes: z.int().check(z.nonnegative()),
  km: z.number().check(z.nonnegative()),
});
export type RoadTime = z.infer<typeof roadTimeSchema>;

export const routeTimeRequestSchema = z.object({
  legs: z.array(roadLegSchema).check(z.minLength(1), z.maxLength(MAX_LEGS_PER_REQUEST)),
});

/** One answer for each leg, in order. Null means that the straight-line estimate stands. */
export const routeTimeReplySchema = z.object({ legs: z.array(z.nullable(roadTimeSchema)) });
