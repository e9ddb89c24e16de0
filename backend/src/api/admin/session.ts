import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import session from '@fastify/session';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { HOUR_MS } from '@periyol/shared/rules/plainDate';
import { credentialsSchema, editorSessionSchema, type EditorSession } from '@periyol/shared/schemas/editing';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import type { Api } from '../../core/router';
import { createSessionStore } from '../../services/editors/sessionStore';
import { signIn } from '../../services/editors/signIn';
import { sharedSecret } from '../../services/sharedSecret';

const SESSION_MS = 12 * HOUR_MS;

export function editorName(request: Pick<FastifyRequest, 'session'>): string {
  if (!request.session.editor)
    throw new ServiceError('unauthorized', 'You were signed out. Sign in, then try again.');
  return request.session.editor.name;
}

/** Guards every route of this scope, so that a new one cannot be left open by mistake. */
export async function admitOnlyEditors(api: Api, { db }: Context): Promise<void> {
  await api.register(cookie);
  await api.register(session, {
    secret: await sharedSecret(db, 'session'),
    store: createSessionStore(db),
    cookieName: 'periyol_editor',
    cookie: { path: api.prefix, httpOnly: true, sameSite: 'strict', secure: 'auto', maxAge: SESSION_MS },
    saveUninitialized: false,
    rolling: false,
  });
  await api.register(csrfProtection, { sessionPlugin: '@fastify/session' });

  api.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    // Signing in has no token yet, so it relies on this alone.
    if (!isRead && (request.headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin') {
      throw new ServiceError('forbidden', 'Requests from other sites are refused.');
    }
    if (request.method === 'POST' && request.routeOptions.url === `${api.prefix}/session`) return done();
    editorName(request);
    if (isRead) done();
    else api.csrfProtection(request, reply, done);
  });
}

export function sessionRoutes(api: Api, context: Context): void {
  const response = { 200: editorSessionSchema };
  const describe = (request: FastifyRequest, reply: FastifyReply): EditorSession => ({
    name: editorName(request),
    csrfToken: reply.generateCsrf(),
    today: istanbulDate(context.clock.now()),
  });

  api.get('/session', { schema: { summary: 'Who is signed in', response } }, describe);

  api.post(
    '/session',
    { schema: { summary: 'Sign in', body: credentialsSchema, response } },
    async (request, reply) => {
      const editor = await signIn(context, request.body, request.ip);
      await request.session.regenerate();
      request.session.editor = editor;
      return describe(request, reply);
    },
  );

  api.delete('/session', { schema: { summary: 'Sign out' } }, async (request, reply) => {
    await request.session.destroy();
    return reply.code(204).send();
  });
}
