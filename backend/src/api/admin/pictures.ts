import { readFile } from 'node:fs/promises';
import { hasCover, renderCovers } from '@periyol/content/covers';
import { TILE_INDEX_FILE, tilePath } from '@periyol/shared/rules/map/tileIndex';
import { sha256Schema, slugSchema } from '@periyol/shared/schemas/basics';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import type { Api } from '../../core/router';
import { getBlob } from '../../services/blobs';
import { createTileReader } from '../../services/editing/publishedTiles';

const WEBP = 'image/webp';
const tileNumber = z.coerce.number().int().nonnegative();

function sendPicture(reply: FastifyReply, bytes: Uint8Array | undefined, type = WEBP): FastifyReply {
  if (!bytes) throw new ServiceError('not_found', 'There is no such picture.');
  return reply.type(type).header('cache-control', 'private, max-age=3600').send(bytes);
}

export function pictureRoutes(api: Api, { db }: Context): void {
  const readTileFile = createTileReader(db);

  api.get(
    '/photos/:hash',
    { schema: { summary: 'An uploaded photo', params: z.object({ hash: sha256Schema }) } },
    async ({ params }, reply) => {
      const blob = await getBlob(db, params.hash);
      return sendPicture(reply, blob?.contentType === WEBP ? blob.bytes : undefined);
    },
  );

  api.get(
    '/illustrations/:id',
    { schema: { summary: "An illustration's thumbnail", params: z.object({ id: slugSchema }) } },
    async ({ params }, reply) => {
      const cover = hasCover(params.id) ? (await renderCovers([params.id])).get(params.id) : undefined;
      return sendPicture(reply, cover && (await readFile(cover.thumb)));
    },
  );

  api.get('/tiles', { schema: { summary: 'Which map tiles there are, or null' } }, async (_, reply) =>
    reply.type('application/json').send((await readTileFile(TILE_INDEX_FILE)) ?? 'null'),
  );

  api.get(
    '/tiles/:z/:x/:y',
    { schema: { summary: 'A map tile', params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }) } },
    async ({ params }, reply) =>
      sendPicture(reply, await readTileFile(tilePath('light', params)), 'image/png'),
  );
}
