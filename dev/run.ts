// `npm run dev`: the app in a browser, and the backend on its stand-ins.
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Context } from '@periyol/backend/core/context';
import { exitWithError, explainError, loadEnvironment } from '@periyol/backend/core/process';
import { publishTiles } from '@periyol/backend/services/publishEdition';
import { buildBackOffice } from './backOffice';
import { developmentDatabaseUrl, ensureDatabase, refuseLiveDatabase } from './database';
import { repositoryPath, startMetro } from './expo';
import { copyOcrFiles } from './ocrFiles';
import { TEST_EDITOR } from './seed/testEditor';
import { startBackend } from './server/startBackend';
import { prepareTiles } from './tiles';

const env = Object.fromEntries(Object.entries(loadEnvironment()).filter(([, value]) => value));
const ports = { PORT: Number(env.PORT ?? 8080), APP_PORT: Number(env.APP_PORT ?? 8081) };
const apiUrl = `http://localhost:${ports.PORT}`;
const appUrl = `http://localhost:${ports.APP_PORT}`;

async function requireFreePorts(): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, 'localhost');
    await once(probe, 'listening').catch(() =>
      exitWithError(`Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`),
    );
    await once(probe.close(), 'close');
  }
}

async function startBackendOrExplain(): Promise<Context | undefined> {
  try {
    const DATABASE_URL = developmentDatabaseUrl();
    await ensureDatabase(DATABASE_URL);
    await refuseLiveDatabase(DATABASE_URL);
    const CORS_ORIGINS = `${appUrl},http://127.0.0.1:${ports.APP_PORT},${env.CORS_ORIGINS ?? ''}`;
    return await startBackend({ LOG_LEVEL: 'warn', ...env, DATABASE_URL, CORS_ORIGINS });
  } catch (error) {
    console.error(`\nThe backend did not start, so the app runs offline. ${explainError(error)}`);
    return undefined;
  }
}

async function addMapToPack(context: Context): Promise<void> {
  const { mapExtract, tilesDir } = context.settings;
  if (!mapExtract) console.log('MAP_EXTRACT is not set, so travel times are straight-line estimates.');
  if (!(await prepareTiles({ extract: mapExtract, folder: tilesDir }))) return;
  if (await publishTiles(context)) console.log('The offline pack now has the map.');
}

await requireFreePorts();
await copyOcrFiles(repositoryPath('dev'));
const metro = startMetro(ports.APP_PORT, apiUrl);
metro.on('exit', (code) => process.exit(code));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

const context = await startBackendOrExplain();
console.log(`\n  App          ${appUrl}`);
if (context) {
  console.log(
    `  API          ${apiUrl}/health\n  Back office  ${apiUrl}/admin/  (${TEST_EDITOR.email}, password ${TEST_EDITOR.password})\n`,
  );
  for (const task of [addMapToPack(context), buildBackOffice()]) {
    task.catch((error: unknown) => console.error(explainError(error)));
  }
}
