import type { Context } from '../core/context';

/** Runs a task now and then on a schedule, on one copy each time. Turns missed meanwhile do not pile up. */
export async function startRecurring(
  context: Context,
  name: string,
  cron: string,
  task: (context: Context) => Promise<void>,
): Promise<void> {
  await startWorker(context, name, task);
  await context.jobs.schedule(name, cron);
  await context.jobs.send({ name });
}

export async function startWorker(
  context: Context,
  name: string,
  task: (context: Context) => Promise<void>,
  retries = { retryLimit: 0, retryDelay: 0 },
): Promise<void> {
  await context.jobs.createQueue(name, { name, policy: 'short', ...retries });
  await context.jobs.work(name, () =>
    task(context).catch((err: unknown) => {
      context.log.warn({ err, job: name }, 'A job failed');
      // pg-boss stores what is thrown, and a failed query's error holds its values, such as push tokens.
      throw new Error('The job failed. The log says why.');
    }),
  );
}
