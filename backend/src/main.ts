import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { exitWithError, openProductionContext } from './core/process';
import { startJobs } from './jobs';

const SHUTDOWN_MS = 28_000;

try {
  const context = await openProductionContext();
  const app = await buildApp(context);
  // pg-boss does not await the query that ends a job, so it rejects unheard when PostgreSQL is away.
  process.on('unhandledRejection', (err) => context.log.error({ err }, 'Background work failed'));
  closeWithGrace({ delay: SHUTDOWN_MS, skip: ['unhandledRejection'] }, async ({ err }) => {
    if (err) context.log.error({ err }, 'Stopping after an unexpected error');
    await app.close();
    await context.close();
  });
  await startJobs(context);
  await app.listen({ host: context.settings.host, port: context.settings.port });
} catch (error) {
  exitWithError(error);
}
