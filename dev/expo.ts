import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
/** With these, Expo makes no outside connection. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export function repositoryPath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}

export function startMetro(port: number, apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', '--web', '--localhost', '--port', String(port)], {
    cwd: repositoryPath('dev'),
    // CI would turn off Metro's file watching.
    env: { ...process.env, ...OFFLINE, CI: undefined, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs `expo export` in a project's folder. Its long list of files is shown only when it fails. */
export async function exportProject(
  project: string,
  options: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, 'export', ...options], {
    cwd: repositoryPath(project),
    env: { ...process.env, ...OFFLINE, ...env, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (expo.exitCode !== 0) throw new Error(`expo export failed in ${project}:\n${output}`);
}
