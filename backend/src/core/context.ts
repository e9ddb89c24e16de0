import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Providers } from '../services/providers';
import type { Clock } from './clock';
import { connectDatabase, migrateDatabase, poolOptions, withLock, type Database } from './database';
import { createLog } from './log';
import type { Settings } from './settings';

/** Everything that a route, a job or a command works with. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  providers: Providers;
  jobs: PgBoss;
  log: Logger;
}

export interface OpenContext extends Context {
  /** Lets running jobs finish, then disconnects. */
  close(): Promise<void>;
}

type HandedIn = Pick<Context, 'settings' | 'clock' | 'providers'> & { log?: Logger };

/** Connects to PostgreSQL and brings its tables up to date. Any number of copies may do so at once. */
export async function openContext(handedIn: HandedIn): Promise<OpenContext> {
  const { settings, log = createLog(settings.logLevel) } = handedIn;
  const db = connectDatabase(settings.databaseUrl, log);
  const jobs = new PgBoss({ ...poolOptions(settings.databaseUrl), max: 4 });
  jobs.on('error', (err) => log.warn({ err }, 'The job queue met an error'));

  try {
    await withLock(db, 'start-up', async () => {
      await migrateDatabase(db);
      await jobs.start();
    });
  } catch (error) {
    await db.$client.end();
    throw error;
  }

  async function close(): Promise<void> {
    await jobs.stop({ timeout: 10_000 });
    await db.$client.end();
  }
  return { ...handedIn, db, jobs, log, close };
}
