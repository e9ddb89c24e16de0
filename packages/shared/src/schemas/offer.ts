import * as z from 'zod/mini';
import { tourCategorySchema } from './advice';
import { notesSchema, plainDateSchema, slugSchema, textSchema } from './basics';

export const offerTierSchema = z.enum(['budget', 'comfort', 'private']);
export type OfferTier = z.infer<typeof offerTierSchema>;

/** A partner's tour. Offers are not part of an edition: a saved one is live at once. */
export const offerSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  operator: z.string().check(z.trim(), z.minLength(1), z.maxLength(120)),
  category: tourCategorySchema,
  tier: offerTierSchema,
  durationMinutes: z.int().check(z.gte(5), z.lte(4320)),
  priceTry: z
    .number()
    .check(z.positive(), z.lte(10_000_000), z.multipleOf(0.01, 'Use at most two decimals.')),
  per: z.enum(['person', 'group']),
  includes: notesSchema,
  cancellation: textSchema,
  bookingUrl: z
    .url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      error: 'Enter a full address that starts with https://',
    })
    .check(z.maxLength(600)),
  /** The day the operator last confirmed the price. */
  updatedAt: plainDateSchema,
});
export type Offer = z.infer<typeof offerSchema>;
