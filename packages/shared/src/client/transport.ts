import type * as z from 'zod/mini';
import { errorReplySchema } from '../schemas/errors';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;

export interface ClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  installId: string;
}

/** Makes one attempt at each call, and fails only with an `ApiError`. Retrying is for the caller. */
export interface Transport {
  installId: string;
  get<T>(path: string, reply: z.ZodMiniType<T>, query?: Record<string, string>): Promise<T>;
  post<T>(path: string, body: unknown, reply: z.ZodMiniType<T>): Promise<T>;
  /** Asks for the bytes from `start` up to `end`. A server may ignore that and send the whole file. */
  getRange(path: string, start: number, end: number): Promise<FileSlice>;
}

export interface FileSlice {
  start: number;
  bytes: Uint8Array<ArrayBuffer>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text || undefined;
  }
}

async function readReply<T>(response: Response, schema: z.ZodMiniType<T>): Promise<T> {
  const reply = schema.safeParse(parseJson(await response.text()));
  if (!reply.success) throw new ApiError('bad_reply', response.status, 'The reply was not understood.');
  return reply.data;
}

export function createTransport({ baseUrl, fetch, installId }: ClientOptions): Transport {
  const root = baseUrl.replace(/\/$/, '');

  async function call<T>(
    path: string,
    request: { method?: string; headers?: Record<string, string>; body?: string },
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    // React Native has no AbortSignal.timeout.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(root + path, {
        ...request,
        headers: { 'x-install-id': installId, ...request.headers },
        signal: deadline.signal,
      });
      if (response.ok) return await read(response);
      const { code, message } = await readReply(response, errorReplySchema);
      throw new ApiError(code, response.status, message);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw deadline.signal.aborted
        ? new ApiError('timeout', null, 'The server took too long to answer.')
        : new ApiError('unreachable', null, 'The server could not be reached.');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    installId,
    get: (path, reply, query) =>
      call(query ? `${path}?${new URLSearchParams(query).toString()}` : path, {}, (response) =>
        readReply(response, reply),
      ),
    post: (path, body, reply) =>
      call(
        path,
        { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
        (response) => readReply(response, reply),
      ),
    getRange: (path, start, end) =>
      call(path, { headers: { range: `bytes=${start}-${end - 1}` } }, async (response) => ({
        start: response.status === 206 ? start : 0,
        bytes: new Uint8Array(await response.arrayBuffer()),
      })),
  };
}
