import * as z from 'zod/mini';
import { installIdSchema, languageSchema } from './basics';

export const pushRemovalSchema = z.object({ installId: installIdSchema });

export const pushRegistrationSchema = z.extend(pushRemovalSchema, {
  token: z.string().check(z.regex(/^Expo(nent)?PushToken\[[\w:.+/=-]{1,200}\]$/, 'Not an Expo push token.')),
  lang: languageSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushReplySchema = z.object({ registered: z.boolean() });
