import * as z from 'zod/mini';
import { aliasesSchema, checkedFields, namedFields, slugSchema, textSchema, turkishSchema } from './basics';

export const foodstuffSchema = z.enum(['meat', 'wheat', 'milk', 'egg', 'nuts', 'sesame', 'fish', 'alcohol']);
export type Foodstuff = z.infer<typeof foodstuffSchema>;

/** What a dish usually has in it. An empty list never means that it is safe. */
const usuallyContainsSchema = z.array(foodstuffSchema).check(z.maxLength(8));

export const foodSchema = z.strictObject({
  id: slugSchema,
  ...namedFields,
  category: z.enum(['main', 'soup', 'snack', 'sweet', 'drink']),
  regionId: z.nullable(slugSchema),
  usuallyContains: usuallyContainsSchema,
  ...checkedFields,
});
export type Food = z.infer<typeof foodSchema>;

/** A word from a menu, explained without a connection. */
export const glossaryEntrySchema = z.strictObject({
  id: slugSchema,
  turkish: turkishSchema,
  aliases: aliasesSchema,
  explanation: textSchema,
  usuallyContains: usuallyContainsSchema,
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
