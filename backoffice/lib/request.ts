import { ApiError } from '@periyol/shared/client/apiError';
import { errorReplySchema } from '@periyol/shared/schemas/errors';
import type * as z from 'zod/mini';
import { useSession } from '@/stores/session';

export const API_ROOT = '/admin/api';

function encode(payload: object | undefined): { body?: BodyInit; headers?: Record<string, string> } {
  if (!payload) return {};
  if (!(payload instanceof File)) {
    return { body: JSON.stringify(payload), headers: { 'content-type': 'application/json' } };
  }
  const body = new FormData();
  body.set('file', payload);
  return { body };
}

function currentToken(): string {
  return useSession.getState().session?.csrfToken ?? '';
}

export async function request<T>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  replySchema: z.ZodMiniType<T>,
  payload?: object,
): Promise<T> {
  const csrfToken = currentToken();
  const { body, headers } = encode(payload);
  const response = await fetch(API_ROOT + path, {
    method,
    body,
    headers: { ...headers, 'csrf-token': csrfToken },
  }).catch((cause: unknown) => {
    throw new Error('The server cannot be reached. Check your connection and try again.', { cause });
  });
  const reply: unknown = await response.json().catch(() => null);

  if (response.ok) {
    const { data, error } = replySchema.safeParse(reply);
    if (error) throw new Error('The back office has been updated. Reload this page.', { cause: error });
    return data;
  }
  const refusal = errorReplySchema.safeParse(reply).data;
  if (!refusal) throw new Error(`The server had a problem (${response.status}). Try again in a moment.`);
  // A slow refusal of the old session must not end the one that has replaced it.
  if (refusal.code === 'unauthorized' && csrfToken === currentToken()) useSession.setState({ lapsed: true });
  throw new ApiError(refusal.code, response.status, refusal.message);
}
