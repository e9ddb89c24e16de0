import type * as z from 'zod/mini';
import { ServiceError } from '../../core/errors';

const MAX_REPLY_BYTES = 4 * 1024 * 1024;

interface UpstreamRequest {
  /** As it reads at the start of an error message. */
  name: string;
  url: string;
  /** Sent as the body of a POST. */
  json?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Statuses besides 2xx whose body is an answer. */
  alsoAccept?: number[];
}

function limitSize(name: string): TransformStream<Uint8Array, Uint8Array> {
  let size = 0;
  return new TransformStream({
    transform(chunk, output) {
      size += chunk.length;
      if (size > MAX_REPLY_BYTES) throw new ServiceError('upstream_failed', `${name} sent too much.`);
      output.enqueue(chunk);
    },
  });
}

/** One call to a provider, bounded in time and size. Every failure is an `upstream_failed`. */
export async function fetchText(request: UpstreamRequest): Promise<string> {
  const { name, url, json, headers, timeoutMs = 10_000, alsoAccept = [] } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  const post = json !== undefined && {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(json),
  };
  try {
    const response = await fetch(url, { headers, signal, ...post });
    if (!response.ok && !alsoAccept.includes(response.status)) {
      await response.body?.cancel();
      throw new ServiceError('upstream_failed', `${name} refused with status ${response.status}.`);
    }
    return await new Response(response.body?.pipeThrough(limitSize(name))).text();
  } catch (cause) {
    if (cause instanceof ServiceError) throw cause;
    const fault = signal.aborted ? 'took too long to answer' : 'could not be reached';
    throw new ServiceError('upstream_failed', `${name} ${fault}.`, { cause });
  }
}

export async function fetchJson<T>(
  request: UpstreamRequest,
  schema: Pick<z.ZodMiniType<T>, 'parse'>,
): Promise<T> {
  const text = await fetchText(request);
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ServiceError('upstream_failed', `${request.name} sent a reply that was not understood.`, {
      cause,
    });
  }
}
