import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { standInAddresses, startStandIns, stopStandIns } from '../../../dev/standIns';
import { systemClock } from '../../src/core/clock';
import { greenDawn } from './days';

const standIns = await startStandIns({ clock: systemClock });
afterAll(() => stopStandIns(standIns));

test(
  'providers:check says what it understood, and fails for a service that does',
  { timeout: 60_000 },
  async () => {
    standIns.slotAuthority.controls.page = greenDawn.page;
    standIns.frankfurter.fault = 'nonsense';
    // Run from this folder, where there is no .env to name a real service.
    const cwd = fileURLToPath(new URL('.', import.meta.url));
    const env = { ...standInAddresses(standIns), VALHALLA_URL: '', DATABASE_URL: 'postgresql:///unused' };
    const [exitCode, output] = await new Promise<[unknown, string]>((resolve) => {
      const command = ['--import', 'tsx', '../../src/commands/checkProviders.ts'];
      execFile(process.execPath, command, { cwd, env }, (error, stdout) => resolve([error?.code, stdout]));
    });

    expect(output.match(/^\w+: .*$/gm)).toEqual([
      'slotAuthority: ok',
      'openMeteo: ok',
      'frankfurter: failed',
      'valhalla: not set',
      'languageModel: ok',
      'expoPush: ok',
    ]);
    expect(output).toContain('Sector B: green, 2026-11-09 06:45–10:00');
    expect([exitCode, standIns.expoPush.controls.sent]).toEqual([1, []]);
  },
);
