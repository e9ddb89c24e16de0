import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { exitWithError, openProductionContext } from './core/process';
import { startJobs } from './jobs';

const SHUTDOWN_MS = 28_000;

try {
  const context = await openProductionContext();
  const app = await buildApp(context);
  closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
    if (err) context.log.error({ err }, 'Stopping after an unexpected error');
    await app.close();
    await context.close();
  });
  await startJobs(context);
  await app.listen({ host: context.settings.host, port: context.settings.port });
} catch (error) {
  exitWithError(error);
}
