import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { LruMap } from 'toad-cache';
import type * as z from 'zod/mini';
import type { Database } from './database';

/** Short enough that another copy's news shows almost at once. */
const KEPT_MS = 1000;
const KEPT_REPLIES = 500;

interface Prepared {
  body: Buffer;
  etag: string;
}

const caches = new WeakMap<Database, LruMap<Promise<Prepared>>[]>();

/** For the copy that has just written, which need not wait out the second. */
export function forgetCachedReplies(db: Database): void {
  for (const cache of caches.get(db) ?? []) cache.clear();
}

/** Sends a reply that is the same for everyone. However many ask, it is loaded and validated once a second. */
export function cachedReply<T>(
  db: Database,
  schema: Pick<z.ZodMiniType<T>, 'parse'>,
  load: (key: string) => Promise<T>,
): (reply: FastifyReply, key?: string) => Promise<T> {
  const cache = new LruMap<Promise<Prepared>>(KEPT_REPLIES, KEPT_MS);
  caches.set(db, [...(caches.get(db) ?? []), cache]);

  async function prepare(key: string): Promise<Prepared> {
    const body = Buffer.from(JSON.stringify(schema.parse(await load(key))));
    return { body, etag: `"${createHash('sha1').update(body).digest('base64url')}"` };
  }

  return async (reply, key = '') => {
    let prepared = cache.get(key);
    if (!prepared) cache.set(key, (prepared = prepare(key)));
    const { body, etag } = await prepared;
    void reply.headers({
      etag,
      'cache-control': 'no-cache',
      'content-type': 'application/json; charset=utf-8',
    });
    // A route's type asks for the value, but Fastify sends a buffer as it is.
    return body as T;
  };
}
