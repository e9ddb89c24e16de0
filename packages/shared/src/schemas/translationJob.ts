import * as z from 'zod/mini';
import { languageSchema } from './basics';

const scannedDishSchema = z.object({
  name: z.string(),
  detail: z.nullable(z.string()),
  /** Only lira is kept. The home currency is worked out when shown, from the rate at that time. */
  pricesTry: z.array(z.number()),
  foreignPrice: z.nullable(z.string()),
  perKilo: z.boolean(),
  doubt: z.nullable(
    z.object({
      reason: z.enum(['misread-sign', 'unclear', 'outlier']),
      alternativeTry: z.nullable(z.number()),
    }),
  ),
  /** The language model's: null until it has been asked, and empty if it gave none. */
  explanation: z.nullable(z.string()),
});
export type ScannedDish = z.infer<typeof scannedDishSchema>;

/** A translation as the phone keeps it. A `sign` is a scan that is translated as running text. */
export const translationJobSchema = z.object({
  id: z.string(),
  kind: z.enum(['menu', 'sign', 'text', 'voice']),
  createdAt: z.iso.datetime(),
  sourceText: z.string(),
  sourceLang: languageSchema,
  targetLang: languageSchema,
  translation: z.nullable(z.string()),
  dishes: z.array(scannedDishSchema),
});
export type TranslationJob = z.infer<typeof translationJobSchema>;
