import multipart from '@fastify/multipart';
import { sha256Schema } from '@periyol/shared/schemas/basics';
import {
  importedLineSchema,
  offerPreviewSchema,
  storedPhotoSchema,
  UPLOAD_LIMITS_MB,
} from '@periyol/shared/schemas/editing';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import type { Api } from '../../core/router';
import { putBlob } from '../../services/blobs';
import { importOffers, previewOffers } from '../../services/editing/importOffers';
import { preparePhoto } from '../../services/uploads/preparePhoto';
import { readTrailLine } from '../../services/uploads/readTrailLine';
import { editorName } from './session';

const FORM_OVERHEAD_BYTES = 4096;

async function readUpload(request: FastifyRequest, kind: keyof typeof UPLOAD_LIMITS_MB): Promise<Buffer> {
  const fileSize = UPLOAD_LIMITS_MB[kind] * 1e6;
  const tooLarge = new ServiceError(
    'too_large',
    `The file is larger than the limit of ${UPLOAD_LIMITS_MB[kind]} MB.`,
  );
  if (Number(request.headers['content-length']) > fileSize + FORM_OVERHEAD_BYTES) throw tooLarge;

  const bytes = await request
    .file({ limits: { fileSize, files: 1, fields: 0 } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    });
  if (!bytes) throw new ServiceError('invalid_request', 'Send one whole file, as a multipart form.');
  if (bytes.length === 0) throw new ServiceError('invalid_content', 'This file is empty.');
  return bytes;
}

export async function uploadRoutes(api: Api, context: Context): Promise<void> {
  const { db } = context;
  await api.register(multipart);

  api.post(
    '/photos',
    { schema: { summary: 'Store a photo', response: { 200: storedPhotoSchema } } },
    async (request) => {
      const { full, thumb } = await preparePhoto(await readUpload(request, 'photo'));
      return {
        hash: await putBlob(db, full, 'image/webp'),
        thumbHash: await putBlob(db, thumb, 'image/webp'),
      };
    },
  );

  api.post(
    '/trail-lines',
    { schema: { summary: 'Read a line from GPX or GeoJSON', response: { 200: importedLineSchema } } },
    async (request) => readTrailLine(await readUpload(request, 'line')),
  );

  api.post(
    '/offer-previews',
    { schema: { summary: "Check a partner's CSV", response: { 200: offerPreviewSchema } } },
    async (request) => previewOffers(context, await readUpload(request, 'offers')),
  );

  api.post(
    '/offer-imports',
    {
      schema: {
        summary: "Import a partner's CSV as previewed",
        querystring: z.object({ fingerprint: sha256Schema }),
      },
    },
    async (request, reply) => {
      await importOffers(
        context,
        { ...request.query, file: await readUpload(request, 'offers') },
        editorName(request),
      );
      return reply.code(204).send();
    },
  );
}
