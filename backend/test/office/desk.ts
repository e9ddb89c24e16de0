import type { Draft, EditionSummary, Review } from '@periyol/shared/schemas/editing';
import type { ErrorReply } from '@periyol/shared/schemas/errors';
import type { Place } from '@periyol/shared/schemas/place';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import { addEditor } from '../../src/services/editors/accounts';
import type { TestBackend } from '../support';

export const PASSWORD = 'a long test password';

export function refusalOf(response: LightMyRequestResponse) {
  return `${response.statusCode} ${response.json<ErrorReply>().message}`;
}

export function trySignIn(
  backend: TestBackend,
  email: string,
  password: string,
  options: InjectOptions = {},
) {
  return backend.app.inject({
    method: 'POST',
    url: '/admin/api/session',
    payload: { email, password },
    ...options,
  });
}

/** A new editor, signed in, with the calls that her browser would make. */
export async function openDesk(backend: TestBackend, name: string) {
  const email = `${name.toLowerCase()}@periyol.test`;
  await addEditor(backend.db, { name, email, password: PASSWORD });
  const signedIn = await trySignIn(backend, email, PASSWORD);
  const cookie = signedIn.cookies.map((set) => `${set.name}=${encodeURIComponent(set.value)}`).join('; ');
  const headers = { cookie, 'csrf-token': signedIn.json<{ csrfToken: string }>().csrfToken };

  const send = (method: 'GET' | 'POST' | 'DELETE', path: string, payload?: object) =>
    backend.app.inject({ method, url: `/admin/api${path}`, headers, payload });
  const get = async <T>(path: string) => {
    const response = await send('GET', path);
    expect(response.statusCode, response.body).toBe(200);
    return response.json<T>();
  };
  const open = (id: string) => get<Draft & { entry: Place }>(`/entries/places/${id}`);
  const save = ({ entry, revision }: Draft, changes: object, stillRight: object[] = []) =>
    send('POST', '/entries/places', { entry: { ...entry, ...changes }, revision, stillRight });
  const review = () => get<Review>('/review');

  return {
    email,
    headers,
    send,
    get,
    open,
    save,
    review,
    async edit(id: string, change: (place: Place) => Partial<Place>) {
      const draft = await open(id);
      const response = await save(draft, change(draft.entry));
      expect(response.statusCode, response.body).toBe(200);
      return response.json<Draft>();
    },
    async publish(note = 'A correction') {
      const response = await send('POST', '/editions', { fingerprint: (await review()).fingerprint, note });
      expect(response.statusCode, response.body).toBe(200);
      return response.json<EditionSummary>();
    },
    upload(path: string, content: Uint8Array | string) {
      const form = new FormData();
      form.set('file', new Blob([Buffer.from(content)]), 'upload');
      return send('POST', path, form);
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
