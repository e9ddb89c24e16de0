import { Readable } from 'node:stream';
import { sha256Schema } from '@periyol/shared/schemas/basics';
import { packManifestSchema, type PackManifest } from '@periyol/shared/schemas/pack';
import parseRange from 'range-parser';
import * as z from 'zod';
import type { Context } from '../core/context';
import { ServiceError } from '../core/errors';
import type { Api } from '../core/router';
import { describeBlob, streamBlob } from '../services/blobs';
import { currentEdition } from '../services/editions';
import { PART_CONTENT_TYPE } from '../services/pack/archive';

export function packRouter(api: Api, { db, settings }: Context): void {
  api.get(
    '/pack/version',
    {
      schema: {
        summary: 'The current offline pack: its size, parts and hashes',
        response: { 200: packManifestSchema },
      },
    },
    async (_request, reply): Promise<PackManifest> => {
      const edition = await currentEdition(db);
      if (!edition) throw new ServiceError('no_data', 'No edition has been published yet.');
      void reply.header('cache-control', 'no-cache');
      return {
        format: edition.packFormat,
        version: String(edition.number),
        publishedAt: edition.publishedAt.toISOString(),
        sizeBytes: edition.packParts.reduce((total, part) => total + part.sizeBytes, 0),
        parts: edition.packParts,
      };
    },
  );

  api.get(
    '/pack/parts/:hash',
    {
      // Counted apart, so that downloads on a hotel's network do not take the flag from its other guests.
      config: { rateLimit: { max: settings.rateLimitPerMinute } },
      schema: {
        summary: 'One part of a pack, whole or by byte range. Its bytes never change.',
        params: z.object({ hash: sha256Schema }),
      },
    },
    async ({ params: { hash }, headers }, reply) => {
      const blob = await describeBlob(db, hash);
      // Photos are blobs too, and those of unpublished drafts are for editors only.
      if (blob?.contentType !== PART_CONTENT_TYPE)
        throw new ServiceError('not_found', 'There is no such part.');

      const etag = `"${hash}"`;
      const wantsRange = (headers['if-range'] ?? etag) === etag && headers.range?.startsWith('bytes=');
      const ranges = wantsRange
        ? parseRange(blob.sizeBytes, headers.range ?? '', { combine: true })
        : undefined;
      if (ranges === -1) {
        void reply.header('content-range', `bytes */${blob.sizeBytes}`);
        throw new ServiceError('invalid_range', 'The range lies outside the file.');
      }
      const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
      const { start, end } = range ?? { start: 0, end: blob.sizeBytes - 1 };
      if (range) void reply.code(206).header('content-range', `bytes ${start}-${end}/${blob.sizeBytes}`);

      return reply
        .headers({
          etag,
          'accept-ranges': 'bytes',
          'cache-control': 'public, max-age=31536000, immutable',
          'content-length': end - start + 1,
          'content-type': PART_CONTENT_TYPE,
        })
        .send(Readable.from(streamBlob(db, hash, start, end + 1), { objectMode: false }));
    },
  );
}
