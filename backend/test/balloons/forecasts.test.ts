import type { OutlookReply } from '@periyol/shared/schemas/balloons';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import type { Weather } from '@periyol/shared/schemas/weather';
import { expect, onTestFinished, test } from 'vitest';
import { readFlags } from '../../src/services/balloons/readFlags';
import { refreshForecasts, refreshRates } from '../../src/services/forecasts/refresh';
import { startTestBackend } from '../support';
import { sharedBackend } from './support';

const backend = await sharedBackend();
const { app, context, standIns } = backend;
const ROUTES = ['/balloon-status', '/outlook', '/weather', '/rates'];
const get = async <T>(url: string) => (await app.inject(url)).json<T>();

async function readAllAt(istanbulTime: string) {
  backend.clock.set(`2027-05-${istanbulTime}:00+03:00`);
  await Promise.all([readFlags(context), refreshForecasts(context), refreshRates(context)]);
}

test("the weather's days are Istanbul's, also while UTC is still on the day before", async () => {
  await readAllAt('10T00:30');
  const { days } = await get<Weather>('/weather?area=goreme');
  expect(days.map(({ date }) => date)).toEqual(['2027-05-10', '2027-05-11', '2027-05-12']);
});

test("until five, this morning keeps yesterday evening's outlook", async () => {
  const winds = [];
  for (const [time, wind] of [
    ['09T23:30', 7],
    ['10T04:30', 12],
    ['10T05:00', 20],
  ] as const) {
    standIns.openMeteo.controls.overrides = { wind_speed_10m: wind };
    await readAllAt(time);
    winds.push((await get<OutlookReply>('/outlook?date=2027-05-10')).windKmh);
  }
  expect(winds).toEqual([7, 7, 20]);
});

test('a column of nulls stays null', async () => {
  standIns.openMeteo.controls.overrides = { visibility: null };
  await readAllAt('10T09:00');
  expect((await get<OutlookReply>('/outlook')).mistRisk).toBeNull();
});

test('rates are per lira, with more than five decimals', async () => {
  standIns.frankfurter.controls.perEuro.JOD = 0.7777;
  await readAllAt('10T09:00');
  const rates = Object.fromEntries(
    (await get<ExchangeRate[]>('/rates')).map(({ quote, rate }) => [quote, rate]),
  );
  expect(rates).toMatchObject({ EUR: 0.025, KRW: 32.4, JOD: 0.0194425 });
  expect(rates).not.toHaveProperty('TRY');
});

test('replies have ETags, are in the OpenAPI document, and cause no upstream call', async () => {
  await readAllAt('10T09:00');
  const upstreamCalls = () => Object.values(standIns).flatMap(({ requests }) => requests).length;
  const before = upstreamCalls();
  for (const url of ROUTES) {
    const { etag } = (await app.inject(url)).headers;
    expect((await app.inject({ url, headers: { 'if-none-match': etag } })).statusCode).toBe(304);
    expect(await get('/openapi.json')).toHaveProperty(['paths', url, 'get', 'responses', '200', 'content']);
  }
  expect(upstreamCalls()).toBe(before);
});

test.each([
  ['slotAuthority', 'refuse', ['/balloon-status']],
  ['openMeteo', 'nonsense', ['/outlook', '/weather']],
  ['frankfurter', 'nonsense', ['/rates']],
] as const)('with %s told to %s, only %j serve their last value and its time', async (name, fault, stale) => {
  await readAllAt('10T09:01');
  standIns[name].fault = fault;
  await readAllAt('10T09:31');
  for (const url of ROUTES) {
    expect((await app.inject(url)).body).toContain(stale.some((each) => each === url) ? 'T06:01' : 'T06:31');
  }
});

test('before the first read there is no data', async () => {
  for (const url of ROUTES.slice(1)) expect(await get(url)).toMatchObject({ code: 'no_data' });
});

test('a feature whose address is unset answers 503 with a reason', async () => {
  const bare = await startTestBackend({
    env: {
      DATABASE_URL: context.settings.databaseUrl,
      SLOT_AUTHORITY_URL: '',
      OPEN_METEO_URL: '',
      FRANKFURTER_URL: '',
    },
  });
  onTestFinished(() => bare.close());
  for (const url of ROUTES) {
    const reply = await bare.app.inject(url);
    expect([reply.statusCode, reply.json()]).toMatchObject([503, { code: 'not_configured' }]);
  }
});
