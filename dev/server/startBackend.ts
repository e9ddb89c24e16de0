import { buildApp } from '@periyol/backend/app';
import { openContext, type Context } from '@periyol/backend/core/context';
import { readSettings, type Environment } from '@periyol/backend/core/settings';
import { startJobs } from '@periyol/backend/jobs/index';
import { createProviders } from '@periyol/backend/services/providers/index';
import { readProvidersNow } from '../readProvidersNow';
import { seedDatabase } from '../seed';
import { standInAddresses, startStandIns } from '../standIns';
import { addPanelRoutes } from './panelRoutes';

/** The real backend, with a clock that can be moved and a stand-in for each service that `env` leaves unset. */
export async function startBackend(env: Environment): Promise<Context> {
  let offsetMs = 0;
  const clock = { now: (): Date => new Date(Date.now() + offsetMs) };
  const standIns = await startStandIns({ clock, mapExtract: env.MAP_EXTRACT });
  const settings = readSettings({ ...standInAddresses(standIns), ...env });
  const context = await openContext({ settings, clock, providers: createProviders(settings) });
  const refresh = (): Promise<void> => readProvidersNow(context, standIns);
  await Promise.all([seedDatabase(context), refresh()]);

  const app = await buildApp(context);
  addPanelRoutes(app, {
    standIns,
    moveClock: (next) => (offsetMs = next),
    refresh,
  });
  await startJobs(context);
  await app.listen({ host: settings.host, port: settings.port });
  return context;
}
