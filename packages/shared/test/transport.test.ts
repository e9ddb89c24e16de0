import { afterEach, expect, test, vi } from 'vitest';
import * as z from 'zod/mini';
import { createTransport } from '../src/client/transport';

const ask = (fetch) =>
  createTransport({ baseUrl: 'http://127.0.0.1/', installId: 'an-id', fetch }).get(
    '/count',
    z.object({ count: z.int() }),
    { area: 'göreme & co' },
  );

afterEach(() => vi.useRealTimers());

test('a call carries the install id and an escaped query, and gives the checked reply', async () => {
  const fetch = vi.fn(async () => Response.json({ count: 3, later: true }));
  expect(await ask(fetch)).toEqual({ count: 3 });
  expect(fetch).toHaveBeenCalledWith(
    'http://127.0.0.1/count?area=g%C3%B6reme+%26+co',
    expect.objectContaining({ headers: { 'x-install-id': 'an-id' } }),
  );
});

test.each([
  [
    'a refusal',
    () => Response.json({ code: 'daily_limit', message: '' }, { status: 429 }),
    'daily_limit',
    429,
  ],
  ["a hotel's login page", () => new Response('<html>'), 'bad_reply', 200],
  ["a proxy's error page", () => new Response('<html>', { status: 502 }), 'bad_reply', 502],
  ['a reply of another shape', () => Response.json({ count: 'three' }), 'bad_reply', 200],
  [
    'a dropped connection',
    () => Promise.reject(new TypeError('Network request failed')),
    'unreachable',
    null,
  ],
])('%s becomes an ApiError, without a retry', async (_, answer, code, status) => {
  const fetch = vi.fn(async () => answer());
  await expect(ask(fetch)).rejects.toMatchObject({ name: 'ApiError', code, status });
  expect(fetch).toHaveBeenCalledOnce();
});

test('a reply whose body stalls times out after 15 seconds', async () => {
  vi.useFakeTimers();
  const failed = vi.fn();
  const stall = async (_, { signal }) =>
    new Response(
      new ReadableStream({ start: (body) => signal.addEventListener('abort', () => body.error()) }),
    );
  const call = ask(stall).catch(failed);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await call;
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
