import { randomUUID } from 'node:crypto';
import type { Page, Request, Route } from '@playwright/test';
import type { TestBackend } from '../../backend/test/support';
import type { Controls, controls as previewControls } from '../../dev/controls';
import type { StoreKey } from '../../mobile/src/stores/keys';
import type { Settings } from '../../mobile/src/stores/settings';
import { RETURNING_VISITOR } from './returningVisitor';
import { saveScreenshot } from './screenshot';

declare const periyolControls: typeof previewControls;

interface OpenOptions {
  /** Opens a fresh install, on First run. */
  firstRun?: boolean;
  settings?: Partial<Settings>;
  controls?: Partial<Controls>;
  /** The time for both app and backend. */
  now?: string | Date;
  /** What storage holds already: `{ version, data }`, or raw text. */
  stores?: Partial<Record<StoreKey, string | { version: number; data: unknown }>>;
}

const storageKey = (store: string) => `periyol.${store}`;

async function serveFromPhone(route: Route) {
  // The page may close while a chunk is on its way.
  await route
    .fetch()
    .then((response) => route.fulfill({ response }))
    .catch(() => undefined);
}

export function createAppDriver(
  page: Page,
  { appUrl, apiUrl, clock }: { appUrl: string; apiUrl: string; clock: TestBackend['clock'] },
) {
  const requests: Request[] = [];
  page.on('request', (request) => request.url().startsWith(`${apiUrl}/`) && requests.push(request));

  const clockOffset = () => ({ clockOffsetMs: clock.now().getTime() - Date.now() });
  const setControls = (change: Partial<Controls>) =>
    page.evaluate((next) => periyolControls.setState(next), change);
  const restart = async () => void (await page.goto(`${appUrl}/?bare`));

  /** Fills the phone's storage without starting the app. */
  async function install({ firstRun, settings, controls, now, stores }: OpenOptions = {}) {
    if (now) clock.set(now);
    const saved = {
      ...(!firstRun && {
        settings: { version: 1, data: { ...RETURNING_VISITOR, installId: randomUUID(), ...settings } },
      }),
      ...stores,
    };
    const items: Record<string, string> = {
      'preview.apiUrl': apiUrl,
      'preview.controls': JSON.stringify({ showHandovers: false, ...clockOffset(), ...controls }),
    };
    for (const [key, value] of Object.entries(saved)) {
      items[storageKey(key)] = typeof value === 'string' ? value : JSON.stringify(value);
    }
    await page.route(`${appUrl}/blank`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto(`${appUrl}/blank`);
    await page.evaluate((all) => {
      localStorage.clear();
      Object.assign(localStorage, all);
    }, items);
  }

  return {
    apiUrl,
    /** Every request that the app has made to the backend. */
    requests,
    install,
    async open(options?: OpenOptions) {
      await install(options);
      await restart();
    },
    /** Kills the app and starts it again. Storage, controls and the network stay as they are. */
    restart,
    setControls,
    async setClock(now: string | Date) {
      clock.set(now);
      await setControls(clockOffset());
    },
    /** Takes the browser offline. Only the app's own code and assets, which a phone has installed, still load. */
    async cutNetwork() {
      await page.context().route(`${appUrl}/**`, serveFromPhone);
      await page.context().setOffline(true);
    },
    restoreNetwork: () => page.context().setOffline(false),
    openTab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    /** What the app has handed to the phone since it last started: links, shares, speech, haptics and files. */
    handovers: () => page.evaluate(() => periyolControls.getState().handovers),
    async stored<T>(key: StoreKey) {
      const text = await page.evaluate((slot) => localStorage.getItem(slot), storageKey(key));
      return text === null ? null : (JSON.parse(text) as { data: T }).data;
    },
    screenshot: (name: string, height?: number) => saveScreenshot(page, name, height),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
