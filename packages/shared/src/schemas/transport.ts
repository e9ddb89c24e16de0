import * as z from 'zod/mini';
import {
  checkedFields,
  namedFields,
  factStatusSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  pictureSchema,
  quotedFields,
  rangeSchema,
  slugSchema,
  textSchema,
} from './basics';

export const transportLinkSchema = z.strictObject({
  id: slugSchema,
  fromRegionId: slugSchema,
  toRegionId: slugSchema,
  /** Regions that it stops in on the way, in order. */
  viaRegionIds: z.array(slugSchema).check(z.maxLength(12)),
  /** Places outside those towns that it stops at. */
  viaPlaceIds: z.array(slugSchema).check(z.maxLength(12)),
  mode: z.enum(['minibus', 'bus']),
  picture: pictureSchema,
  notes: textSchema,
  timetableStatus: factStatusSchema,
  frequency: z.nullable(z.strictObject({ text: textSchema, ...quotedFields })),
  duration: z.nullable(z.strictObject({ minutes: rangeSchema, ...quotedFields })),
  ...checkedFields,
});
export type TransportLink = z.infer<typeof transportLinkSchema>;

/** An airport or a bus station. */
export const terminalSchema = z.strictObject({
  id: slugSchema,
  category: z.enum(['airport', 'bus-station']),
  ...namedFields,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accessNotes: notesSchema,
  ...checkedFields,
});
export type Terminal = z.infer<typeof terminalSchema>;
