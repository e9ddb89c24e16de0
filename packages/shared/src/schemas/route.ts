import * as z from 'zod/mini';
import { toAsciiDigits } from '../rules/digits';
import { MAX_ADDRESS_LENGTH, MAX_DAYS, MAX_NAME_LENGTH, MAX_STOPS_A_DAY } from '../rules/planner/routeLimits';
import {
  clockTimeSchema,
  latitudeSchema,
  longitudeSchema,
  plainDateSchema,
  slugSchema,
  turkishSchema,
  visitMinutesSchema,
} from './basics';
import { travelModeSchema } from './readyPlan';

/** One line of a visitor's own text. It is measured in code points, so 𠮷 counts once. */
function lineSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite((text) =>
      text
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    ),
    z.refine((text) => [...text].length <= maxLength),
  );
}

export const ownNameSchema = lineSchema(MAX_NAME_LENGTH).check(z.minLength(1));
export const referenceSchema = lineSchema(MAX_NAME_LENGTH);

/** Empty, or a number ready to dial. Spaces, brackets, dots and dashes are dropped. */
export const phoneSchema = z.string().check(
  z.overwrite((text) =>
    toAsciiDigits(text.normalize('NFKC'))
      .replace(/[\s\p{Cf}]/gu, '')
      // The 0 of "+90 (0) 384" is dialled only without the country code.
      .replace(/^(\+\d{1,3})\(0\)/, '$1')
      .replace(/[().\p{Pd}]/gu, ''),
  ),
  z.regex(/^(\+?\d{5,17})?$/),
);

export const ownPointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** Replaces a walk that a ready-made plan suggested, where it would be long. Choosing a mode clears it. */
const farMode = z.optional(travelModeSchema);

const stopFields = {
  id: z.uuid(),
  visitMinutes: visitMinutesSchema,
  /** How to go on from here. */
  travelMode: travelModeSchema,
  farMode,
  done: z.boolean(),
};

// A stop from the guide keeps a copy of its local name and position, in case a later edition drops the entry.
export const stopSchema = z.discriminatedUnion('kind', [
  z.object({
    ...stopFields,
    kind: z.literal('place'),
    placeId: slugSchema,
    name: turkishSchema,
    point: ownPointSchema,
  }),
  z.object({
    ...stopFields,
    kind: z.literal('trail'),
    trailId: slugSchema,
    name: turkishSchema,
    point: z.nullable(ownPointSchema),
    reversed: z.boolean(),
  }),
  z.object({ ...stopFields, kind: z.literal('pin'), name: ownNameSchema, point: ownPointSchema }),
  z.object({ ...stopFields, kind: z.literal('break'), name: ownNameSchema }),
  z.object({
    ...stopFields,
    kind: z.literal('booking'),
    name: ownNameSchema,
    /** Null for a pickup at the stay. */
    point: z.nullable(ownPointSchema),
    time: clockTimeSchema,
    isFlight: z.boolean(),
    reference: referenceSchema,
    phone: phoneSchema,
  }),
]);
export type Stop = z.infer<typeof stopSchema>;
export type Booking = Extract<Stop, { kind: 'booking' }>;

const routeDaySchema = z.object({
  startTime: clockTimeSchema,
  /** How to get from the stay to the first stop. */
  startMode: travelModeSchema,
  farMode,
  stops: z.array(stopSchema).check(z.maxLength(MAX_STOPS_A_DAY)),
});
export type RouteDay = z.infer<typeof routeDaySchema>;

/** A stop's day and order are its place in `days`. Legs and clock times are derived, never stored. */
export const routeSchema = z.object({
  id: z.uuid(),
  name: ownNameSchema,
  startDate: z.nullable(plainDateSchema.check(z.regex(/^20/))),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
  sourcePlanId: z.nullable(slugSchema),
  days: z.array(routeDaySchema).check(z.minLength(1), z.maxLength(MAX_DAYS)),
});
export type Route = z.infer<typeof routeSchema>;

export const staySchema = z
  .object({
    name: ownNameSchema,
    address: lineSchema(MAX_ADDRESS_LENGTH),
    point: ownPointSchema,
    phone: phoneSchema,
    checkIn: z.nullable(plainDateSchema),
    checkOut: z.nullable(plainDateSchema),
  })
  .check(
    z.refine(({ checkIn, checkOut }) => !checkIn || !checkOut || checkIn < checkOut, { path: ['checkOut'] }),
  );
export type Stay = z.infer<typeof staySchema>;
