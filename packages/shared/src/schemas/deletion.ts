import * as z from 'zod/mini';
import { installIdSchema } from './basics';

export const deletionRequestSchema = z.object({ installId: installIdSchema });

/** A body, so that a hotel's login page answering 200 is not taken for a deletion. */
export const deletionReplySchema = z.object({ deleted: z.literal(true) });
