import * as z from 'zod/mini';
import { OUTLOOK_WARNINGS } from '../rules/balloons/outlook';
import { FLAGS, FLAG_COLOURS, SECTORS } from '../rules/balloons/sectors';
import { clockTimeSchema, plainDateSchema } from './basics';

const instantSchema = z.iso.datetime();
const amountSchema = z.nullable(z.number().check(z.nonnegative()));
const riskSchema = z.nullable(z.number().check(z.gte(0), z.lte(1)));

/** A day in Istanbul time. Today, when it is left out. */
export const dateQuerySchema = z.object({
  date: z.optional(plainDateSchema.check(z.regex(/^20/, 'Use a date from 2000 to 2099.'))),
});

const balloonStatusSchema = z.object({
  date: plainDateSchema,
  sector: z.enum(SECTORS),
  /** As of the reply. The app works it out again from the postings, since a kept reply ages. */
  flag: z.enum(FLAGS),
  /** The time on the authority's newest posting. */
  updatedAt: z.nullable(instantSchema),
  /** When the authority's page was last read successfully. */
  checkedAt: z.nullable(instantSchema),
  source: z.string(),
  /** Those whose window opens from the day before to the day after, in the order seen. */
  postings: z.array(
    z.object({
      flag: z.enum(FLAG_COLOURS),
      postedAt: instantSchema,
      validFrom: instantSchema,
      validUntil: instantSchema,
    }),
  ),
  /** The 14 mornings before the date, oldest first. */
  history: z.array(z.object({ date: plainDateSchema, flag: z.enum(FLAGS) })),
});
export const balloonStatusesSchema = z.array(balloonStatusSchema);
export type BalloonStatus = z.infer<typeof balloonStatusSchema>;

const flightOutlookSchema = z.object({
  date: plainDateSchema,
  /** In Istanbul time. */
  sunrise: clockTimeSchema,
  windKmh: amountSchema,
  gustKmh: amountSchema,
  rainMm: amountSchema,
  mistRisk: riskSchema,
  lowCloudRisk: riskSchema,
  warnings: z.array(z.enum(OUTLOOK_WARNINGS)),
  fetchedAt: instantSchema,
});
export type FlightOutlook = z.infer<typeof flightOutlookSchema>;

export const outlookReplySchema = z.extend(flightOutlookSchema, { following: z.array(flightOutlookSchema) });
export type OutlookReply = z.infer<typeof outlookReplySchema>;
