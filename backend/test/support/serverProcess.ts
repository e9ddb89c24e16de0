import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../../src/core/settings';

const LISTENING = /listening at (http:[^"]+)/;

/** The production entry in a process of its own, in a folder with no .env. */
export function startServerProcess(env: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: fileURLToPath(new URL('../../src', import.meta.url)),
    env: { PGPORT: process.env.PGPORT, PGPASSWORD: process.env.PGPASSWORD, PORT: '0', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes) => (output += String(bytes)));

  return {
    child,
    output: () => output,
    address: async () => {
      await expect.poll(() => output, { timeout: 50_000 }).toMatch(LISTENING);
      return LISTENING.exec(output)?.[1] ?? '';
    },
  };
}
