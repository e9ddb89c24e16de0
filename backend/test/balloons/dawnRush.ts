import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { deliverNews } from '../../src/services/push/deliver';
import type { TestBackend } from '../support';
import { greenDawn, readPage } from './days';

export async function addSubscribers({ db }: TestBackend, count: number) {
  await db.execute(sql`
    insert into push_subscriptions (install_id, token, lang)
    select gen_random_uuid(), 'ExponentPushToken[' || n || ']', 'en' from generate_series(1, ${count}::int) n`);
}

/** A copy in a process of its own is killed when Expo has accepted the middle batch. This copy then finishes. */
export async function dawnRush(backend: TestBackend, subscribers: number) {
  const { expoPush } = backend.standIns;
  await addSubscribers(backend, subscribers);
  await readPage(backend, greenDawn);

  const script = fileURLToPath(new URL('deliveringCopy.ts', import.meta.url));
  const env = {
    ...process.env,
    DATABASE_URL: backend.context.settings.databaseUrl,
    EXPO_PUSH_URL: expoPush.url,
  };
  const doomed = spawn(process.execPath, ['--import', 'tsx', script], { env, stdio: 'inherit' });
  const exited = once(doomed, 'exit');
  expoPush.controls.beforeReply = () =>
    expoPush.controls.sent.length >= subscribers / 2 && doomed.kill('SIGKILL') && exited;
  await exited;
  await deliverNews(backend.context);

  const reached = new Set(expoPush.controls.sent.map(({ to }) => to)).size;
  return {
    killedBy: doomed.signalCode,
    missed: subscribers - reached,
    repeated: expoPush.controls.sent.length - reached,
  };
}
