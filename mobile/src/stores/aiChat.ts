import { guideAnswerSchema } from '@periyol/shared/schemas/aiGuide';
import { plainDateSchema } from '@periyol/shared/schemas/basics';
import * as z from 'zod/mini';
import { defineStore } from './defineStore';

const turnSchema = z.extend(z.omit(guideAnswerSchema, { remaining: true }), {
  id: z.string(),
  message: z.string(),
});
export type ChatTurn = z.infer<typeof turnSchema>;

const chatSchema = z.object({
  turns: z.array(turnSchema),
  /** What the backend last said was left, and on which Istanbul day. */
  allowance: z.nullable(z.object({ day: plainDateSchema, remaining: z.int() })),
});

export const aiChatStore = defineStore<z.infer<typeof chatSchema>>({
  key: 'aiChat',
  version: 1,
  initial: () => ({ turns: [], allowance: null }),
  parse: (data) => chatSchema.parse(data),
});
