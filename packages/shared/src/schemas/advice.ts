import * as z from 'zod/mini';
import {
  checkedFields,
  notesSchema,
  pictureSchema,
  quotedFields,
  rangeSchema,
  slugSchema,
  textSchema,
} from './basics';

/** A short sourced note, shown with the rest of its topic. */
export const adviceSchema = z.strictObject({
  id: slugSchema,
  topic: z.enum(['safety', 'hiking', 'transport', 'museums']),
  title: textSchema,
  body: textSchema,
  ...checkedFields,
});
export type Advice = z.infer<typeof adviceSchema>;

export const tourCategorySchema = z.enum([
  'balloon',
  'atv',
  'jeep',
  'horse',
  'show',
  'bath',
  'transfer',
  'other',
]);
export type TourCategory = z.infer<typeof tourCategorySchema>;

/** What to know before booking one category of tour. Its prices are asking prices seen, not offers. */
export const tourGuideSchema = z.strictObject({
  id: tourCategorySchema,
  description: textSchema,
  picture: pictureSchema,
  tips: notesSchema,
  typicalPrices: z
    .array(
      z.strictObject({
        label: textSchema,
        euros: rangeSchema,
        per: z.enum(['person', 'group']),
        ...quotedFields,
      }),
    )
    .check(z.maxLength(8)),
  ...checkedFields,
});
export type TourGuide = z.infer<typeof tourGuideSchema>;
