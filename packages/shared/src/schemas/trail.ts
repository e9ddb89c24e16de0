import * as z from 'zod/mini';
import {
  checkedFields,
  namedFields,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  rangeSchema,
  slugSchema,
  textSchema,
} from './basics';

/** An unbroken run of [lat, lon] points. GeoJSON has them the other way round. */
export const segmentSchema = z
  .array(z.tuple([latitudeSchema, longitudeSchema]))
  .check(z.minLength(2), z.maxLength(5000));
export type Segment = z.infer<typeof segmentSchema>;

const trailEndSchema = z.strictObject({
  name: textSchema,
  /** Where to head for: a nearby known position, not a surveyed trailhead. */
  near: z.nullable(z.strictObject({ lat: latitudeSchema, lon: longitudeSchema })),
});

export const trailLineSchema = z.strictObject({
  /** Kept apart, because a line across a gap may cross a cliff. */
  segments: z.array(segmentSchema).check(z.minLength(1), z.maxLength(50)),
  /** An approximate line is only an outline, and gives no off-trail warnings. */
  accuracy: z.enum(['walked', 'unchecked', 'approximate']),
  credit: z.string().check(z.trim(), z.minLength(1), z.maxLength(200)),
});
export type TrailLine = z.infer<typeof trailLineSchema>;

export const trailSchema = z.strictObject({
  id: slugSchema,
  ...namedFields,
  regionId: z.nullable(slugSchema),
  distanceKm: z.number().check(z.positive(), z.lte(100)),
  minutes: rangeSchema,
  difficulty: z.enum(['easy', 'moderate', 'hard']),
  start: trailEndSchema,
  end: trailEndSchema,
  hazards: notesSchema,
  line: z.nullable(trailLineSchema),
  ...checkedFields,
});
export type Trail = z.infer<typeof trailSchema>;
