import * as z from 'zod/mini';
import { TRAVEL_MODES } from '../rules/travelTime';
import {
  aliasesSchema,
  notesSchema,
  pictureSchema,
  slugSchema,
  textSchema,
  visitMinutesSchema,
} from './basics';

export const travelModeSchema = z.enum(TRAVEL_MODES);

export const readyPlanSchema = z.strictObject({
  id: slugSchema,
  names: textSchema,
  aliases: aliasesSchema,
  tagline: textSchema,
  description: textSchema,
  picture: pictureSchema,
  days: z.int().check(z.gte(1), z.lte(3)),
  stops: z
    .array(
      z.strictObject({
        /** A place or a region. */
        placeId: slugSchema,
        day: z.int().check(z.gte(1), z.lte(3)),
        visitMinutes: visitMinutesSchema,
        /** How to go on to the next stop. */
        travelMode: travelModeSchema,
      }),
    )
    .check(z.minLength(1), z.maxLength(40)),
  tips: notesSchema,
});
export type ReadyPlan = z.infer<typeof readyPlanSchema>;
