import * as z from 'zod/mini';
import { plainDateSchema, slugSchema } from './basics';

const measureSchema = z.nullable(z.number());

export const MAIN_AREA = 'goreme';

/** An area is the id of one of the guide's regions. */
export const weatherQuerySchema = z.object({ area: z._default(slugSchema, MAIN_AREA) });

export const weatherSchema = z.object({
  area: slugSchema,
  fetchedAt: z.iso.datetime(),
  current: z.object({
    /** A WMO weather code. */
    code: measureSchema,
    temperatureC: measureSchema,
    feelsLikeC: measureSchema,
    windKmh: measureSchema,
    humidityPercent: measureSchema,
  }),
  days: z.array(
    z.object({
      date: plainDateSchema,
      code: measureSchema,
      highC: measureSchema,
      lowC: measureSchema,
      rainMm: measureSchema,
      windKmh: measureSchema,
    }),
  ),
});
export type Weather = z.infer<typeof weatherSchema>;
