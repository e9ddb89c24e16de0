import * as z from 'zod/mini';
import { MAX_TRANSLATION_CHARACTERS } from '../rules/toolLimits';
import { languageSchema } from './basics';

export const translationRequestSchema = z.object({
  kind: z.enum(['menu', 'text', 'voice']),
  sourceText: z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_TRANSLATION_CHARACTERS)),
  /** Left out, the language model works it out. */
  sourceLang: z.optional(languageSchema),
  targetLang: languageSchema,
});
export type TranslationRequest = z.infer<typeof translationRequestSchema>;

/** A menu gives one item for each dish. Text and speech give one, whose explanation is the translation. */
export const translationSchema = z.object({
  resultItems: z
    .array(z.object({ original: z.string(), explanation: z.string(), priceTry: z.nullable(z.number()) }))
    .check(z.minLength(1)),
});
export type TranslationResult = z.infer<typeof translationSchema>;
