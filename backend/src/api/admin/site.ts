import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ServiceError } from '../../core/errors';

const SITE_FOLDER = fileURLToPath(new URL('../../../../backoffice/out', import.meta.url));
const NOT_FOUND_PAGE = '404.html';

/** The exported pages. They hold no data, so they need no sign-in. */
export async function siteRoutes(site: FastifyInstance): Promise<void> {
  await site.register(fastifyStatic, { root: SITE_FOLDER, redirect: true, suppressWarning: true });
  site.get('/', { prefixTrailingSlash: 'no-slash', schema: { hide: true } }, (_, reply) =>
    reply.redirect('/admin/'),
  );
  site.setNotFoundHandler((request, reply) => {
    if (request.url.startsWith('/admin/api/'))
      throw new ServiceError('not_found', 'There is nothing at this address.');
    if (!existsSync(join(SITE_FOLDER, NOT_FOUND_PAGE))) {
      throw new ServiceError('no_data', 'The back office is not built yet. Run "npm run build".');
    }
    return reply.code(404).sendFile(NOT_FOUND_PAGE, { etag: false, lastModified: false });
  });
}
