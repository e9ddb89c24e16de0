import { languageSchema } from '@periyol/shared/schemas/basics';
import * as z from 'zod/mini';
import { defineStore } from './defineStore';

const pairSchema = z.object({ sourceLang: languageSchema, targetLang: languageSchema });
export type LanguagePair = z.infer<typeof pairSchema>;

const choicesSchema = z.object({
  /** Null until one is picked, so that it follows the app's language. */
  pair: z.nullable(pairSchema),
  recogniserExplained: z.boolean(),
});

export const toolChoicesStore = defineStore<z.infer<typeof choicesSchema>>({
  key: 'toolChoices',
  version: 1,
  initial: () => ({ pair: null, recogniserExplained: false }),
  parse: (data) => choicesSchema.parse(data),
});
