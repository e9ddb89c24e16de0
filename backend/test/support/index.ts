import { fileURLToPath } from 'node:url';
import { standInAddresses, startStandIns, stopStandIns } from '../../../dev/standIns';
import { buildApp } from '../../src/app';
import { openContext } from '../../src/core/context';
import { createLog } from '../../src/core/log';
import { readSettings, type Environment } from '../../src/core/settings';
import { createProviders, type Providers } from '../../src/services/providers';
import { createTestDatabase } from './database';

/** A Monday, 09:00 in Istanbul. */
export const TEST_NOW = '2027-05-10T06:00:00Z';

interface TestBackendOptions {
  now?: string | Date;
  /** Settings by their variable names. An empty address unsets a provider; DATABASE_URL makes a second copy. */
  env?: Environment;
  providers?: Partial<Providers>;
}

function createStoppedClock(start: string | Date) {
  let instant = new Date(start).getTime();
  return {
    now: () => new Date(instant),
    set(next: string | Date) {
      instant = new Date(next).getTime();
    },
    advance(milliseconds: number) {
      instant += milliseconds;
    },
  };
}

/**
 * The real backend on a throw-away database, with its real provider clients pointed at stand-ins.
 * Scheduled jobs do not run unless the test starts them.
 */
export async function startTestBackend({ now = TEST_NOW, env = {}, providers }: TestBackendOptions = {}) {
  const clock = createStoppedClock(now);
  const database = env.DATABASE_URL ? undefined : await createTestDatabase();
  const standIns = await startStandIns({ clock, mapExtract: env.MAP_EXTRACT });
  const settings = readSettings({
    DATABASE_URL: database?.url,
    TILES_DIR: fileURLToPath(new URL('no-tiles', import.meta.url)),
    ...standInAddresses(standIns),
    ...env,
  });
  const logLines: string[] = [];
  const context = await openContext({
    settings,
    clock,
    providers: { ...createProviders(settings), ...providers },
    log: createLog('debug', { write: (line) => void logLines.push(line) }),
  });
  const app = await buildApp(context);

  return {
    app,
    context,
    db: context.db,
    clock,
    standIns,
    logLines,
    /** Opens a free loopback port and gives its address. `app.inject` needs none. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    close: async () => {
      await stopStandIns(standIns);
      await app.close();
      await context.close();
      await database?.drop();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
