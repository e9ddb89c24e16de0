import * as z from 'zod/mini';
import { slugSchema, textSchema, turkishSchema } from './basics';

export const phraseSchema = z.strictObject({
  id: slugSchema,
  category: z.enum(['greetings', 'food', 'help', 'getting-around', 'shopping']),
  turkish: turkishSchema,
  pronunciation: turkishSchema,
  translations: textSchema,
});
export type Phrase = z.infer<typeof phraseSchema>;

/** Shown to a waiter: a statement, then a question that can be answered by pointing at yes or no. */
export const dietCardSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  statementTurkish: turkishSchema,
  statement: textSchema,
  questionTurkish: turkishSchema,
  question: textSchema,
});
export type DietCard = z.infer<typeof dietCardSchema>;
