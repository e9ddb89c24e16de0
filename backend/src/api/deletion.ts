import { deletionReplySchema, deletionRequestSchema } from '@periyol/shared/schemas/deletion';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import type { Api } from '../core/router';
import { pushSubscriptions } from '../models/push';
import { installUsage } from '../models/usage';

/** Every table with an `install_id`. A test fails when one is missing here. */
const INSTALL_TABLES = [pushSubscriptions, installUsage];

export function deletionRouter(api: Api, { db }: Context): void {
  api.post(
    '/delete',
    {
      bodyLimit: 1024,
      schema: {
        summary: 'Deletes everything kept about an install',
        body: deletionRequestSchema,
        response: { 200: deletionReplySchema },
      },
    },
    async ({ body }) => {
      for (const table of INSTALL_TABLES) await db.delete(table).where(eq(table.installId, body.installId));
      return { deleted: true as const };
    },
  );
}
