import * as z from 'zod/mini';
import { MAX_ANSWER_CHARACTERS, MAX_QUESTION_CHARACTERS, MAX_RECENT_TURNS } from '../rules/toolLimits';
import { installIdSchema, languageSchema, slugSchema } from './basics';

export const questionTextSchema = z
  .string()
  .check(z.trim(), z.minLength(1), z.maxLength(MAX_QUESTION_CHARACTERS));
export const answerTextSchema = z
  .string()
  .check(z.trim(), z.minLength(1), z.maxLength(MAX_ANSWER_CHARACTERS));

export const guideQuestionSchema = z.object({
  installId: installIdSchema,
  message: questionTextSchema,
  lang: z._default(languageSchema, 'en'),
  /** Oldest first. The backend keeps no conversation. */
  turns: z._default(
    z
      .array(z.object({ message: questionTextSchema, answer: answerTextSchema }))
      .check(z.maxLength(MAX_RECENT_TURNS)),
    [],
  ),
});
export type GuideQuestion = z.infer<typeof guideQuestionSchema>;

export const citedEntrySchema = z.object({
  collection: z.enum(['regions', 'places', 'trails', 'food']),
  id: slugSchema,
});
export type CitedEntry = z.infer<typeof citedEntrySchema>;

export const referralSchema = z.enum(['balloons', 'safety']);

export const guideAnswerSchema = z.object({
  answer: answerTextSchema,
  /** The entries of the published guide that the answer drew on. */
  entries: z.array(citedEntrySchema),
  /** Screens that know better than any answer. */
  referrals: z.array(referralSchema),
  remaining: z.int().check(z.nonnegative()),
});
export type GuideAnswer = z.infer<typeof guideAnswerSchema>;
