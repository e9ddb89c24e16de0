import helmet from '@fastify/helmet';
import type { Context } from '../../core/context';
import type { Api } from '../../core/router';
import { editionRoutes } from './editions';
import { entryRoutes } from './entries';
import { pictureRoutes } from './pictures';
import { admitOnlyEditors, sessionRoutes } from './session';
import { siteRoutes } from './site';
import { uploadRoutes } from './uploads';

export async function adminRouter(api: Api, context: Context): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      // A static Next.js export starts from inline scripts. HTTPS is the proxy's concern.
      directives: { scriptSrc: ["'self'", "'unsafe-inline'"], upgradeInsecureRequests: null },
    },
  });
  await api.register(siteRoutes, { prefix: '/admin' });
  await api.register(
    async (scope: Api) => {
      await admitOnlyEditors(scope, context);
      sessionRoutes(scope, context);
      entryRoutes(scope, context);
      editionRoutes(scope, context);
      pictureRoutes(scope, context);
      await uploadRoutes(scope, context);
    },
    { prefix: '/admin/api' },
  );
}
