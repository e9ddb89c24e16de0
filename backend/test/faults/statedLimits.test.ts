import { readFile } from 'node:fs/promises';
import { ERROR_STATUS } from '@periyol/shared/schemas/errors';
import { expect, onTestFinished, test } from 'vitest';
import { startTestBackend } from '../support';

test('the page that states the limits has every route and error code', async () => {
  const { app, close } = await startTestBackend();
  onTestFinished(close);
  await app.ready();
  const routes = Object.entries(app.swagger().paths ?? {}).flatMap(([path, methods]) =>
    Object.keys(methods as object).map(
      (method) => `${method.toUpperCase()} ${path.replace('/admin/api', '')}`,
    ),
  );
  const page = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const stated = new Set(page.match(/(?<=`)[^`?]+/g));
  expect([...routes, ...Object.keys(ERROR_STATUS)].filter((name) => !stated.has(name))).toEqual([]);
});
