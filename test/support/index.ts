import { test as base, expect } from '@playwright/test';
import type { Environment } from '../../backend/src/core/settings';
import { startTestBackend, type TestBackend } from '../../backend/test/support';
import { createTestDatabase } from '../../backend/test/support/database';
import { createAppDriver, type AppDriver } from './appDriver';

export { expect, type AppDriver };

const HARMLESS_ERRORS = [
  // The browser's own note on any refused or cut request.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-modal, in a browser.
  /BackHandler is not supported on web/,
  /Accessing element\.ref/,
];

interface Fixtures {
  /** Settings for this test's backend. An empty address unsets a provider. */
  backendEnv: Environment;
  /** Console errors that this test causes on purpose. */
  expectedErrors: RegExp | null;
  backend: TestBackend & { url: string };
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  backendEnv: [{}, { option: true }],
  expectedErrors: [null, { option: true }],

  async backend({ backendEnv }, provide) {
    const database = await createTestDatabase(process.env.E2E_TEMPLATE);
    const backend = await startTestBackend({
      env: { DATABASE_URL: database.url, CORS_ORIGINS: process.env.E2E_APP_URL, ...backendEnv },
    });
    await provide({ ...backend, url: await backend.listen() });
    backend.app.server.closeAllConnections();
    await backend.close();
    await database.drop();
  },

  async app({ backend, page, expectedErrors }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await provide(
      createAppDriver(page, {
        appUrl: process.env.E2E_APP_URL ?? '',
        apiUrl: backend.url,
        clock: backend.clock,
      }),
    );

    const allowed = [...HARMLESS_ERRORS, expectedErrors];
    expect(
      errors.filter((text) => !allowed.some((pattern) => pattern?.test(text))),
      'console errors',
    ).toEqual([]);
  },
});
