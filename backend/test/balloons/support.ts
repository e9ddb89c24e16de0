import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach } from 'vitest';
import { forgetCachedReplies } from '../../src/core/cachedReply';
import { startTestBackend, type TestBackend } from '../support';

/** One backend for a test file, emptied before each test. */
export async function sharedBackend() {
  const backend = await startTestBackend();
  afterAll(() => backend.close());
  beforeEach(async () => {
    await backend.db.execute(
      sql`truncate flag_postings, provider_reads, announcements, push_subscriptions, outlooks, area_weather, exchange_rates`,
    );
    forgetCachedReplies(backend.db);
    for (const standIn of Object.values(backend.standIns))
      Object.assign(standIn, { fault: 'none', requests: [] });
    Object.assign(backend.standIns.expoPush.controls, { sent: [], beforeReply: undefined });
    backend.standIns.openMeteo.controls.overrides = {};
  });
  return backend;
}

export function register(backend: TestBackend, name: string, lang = 'en', installId: string = randomUUID()) {
  const payload = { installId, token: `ExponentPushToken[${name}]`, lang };
  return backend.app.inject({ method: 'POST', url: '/push/register', payload });
}
