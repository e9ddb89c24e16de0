import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distanceKm } from '@periyol/shared/rules/geo';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { writeExtract } from '../../../packages/tiles/test/writeExtract';
import { startTestBackend } from '../support';

/** A made-up road that goes the long way round, along three sides of a rectangle. */
const CORNERS = [
  { lat: 38.64, lon: 34.83 },
  { lat: 38.66, lon: 34.83 },
  { lat: 38.66, lon: 34.85 },
  { lat: 38.64, lon: 34.85 },
];
const ROAD_KM = CORNERS.slice(1).reduce((km, corner, index) => km + distanceKm(CORNERS[index], corner), 0);

const folder = await mkdtemp(join(tmpdir(), 'periyol-roads-'));
const MAP_EXTRACT = join(folder, 'one-road.osm.pbf');
await writeFile(
  MAP_EXTRACT,
  writeExtract(
    CORNERS.map((corner, index) => ({ type: 'node', id: index + 1, ...corner })),
    [1, 2, 3].map((id) => ({ type: 'way', id, refs: [id, id + 1], tags: { highway: 'secondary' } })),
  ),
);
const backend = await startTestBackend({ env: { MAP_EXTRACT } });
const { valhalla } = backend.standIns;
// Valhalla has no build for some systems.
const withEngine = test.runIf((await valhalla.server.inject('/status')).json().has_tiles);

beforeEach(() => void Object.assign(valhalla, { fault: 'none', requests: [] }));
afterAll(() => Promise.all([backend.close(), rm(folder, { recursive: true })]));

const leg = (mode, to = CORNERS[3]) => ({ from: CORNERS[0], to, mode });
const ask = (legs, { app } = backend) => app.inject({ method: 'POST', url: '/route-time', body: { legs } });

withEngine('a time follows the road and the mode', async () => {
  const [drive, walk] = (await ask([leg('drive'), leg('walk')])).json().legs;
  expect(drive.km).toBeCloseTo(ROAD_KM, 1);
  expect(drive.minutes).toBeGreaterThan(3);
  expect(drive.minutes).toBeLessThan(15);
  expect(walk.minutes).toBeGreaterThan(60);
});

withEngine('a place far from any road keeps its estimate, and one beside a road does not', async () => {
  const reply = await ask([
    leg('drive', { lat: 38.6, lon: 34.85 }),
    leg('drive', { lat: 38.638, lon: 34.85 }),
  ]);
  expect(reply.json().legs).toEqual([null, { minutes: expect.any(Number), km: expect.closeTo(ROAD_KM, 1) }]);
});

test('transit keeps its estimate without a call', async () => {
  expect((await ask([leg('transit')])).json()).toEqual({ legs: [null] });
  expect(valhalla.requests).toEqual([]);
});

test('a leg is asked of Valhalla once, however many want it', async () => {
  const wanted = leg('walk', CORNERS[1]);
  await Promise.all([ask([wanted, wanted]), ask([wanted])]);
  expect((await ask([wanted])).statusCode).toBe(200);
  expect(valhalla.requests).toHaveLength(1);
});

test.each([
  ['slow', 38.651],
  ['refuse', 38.652],
  ['nonsense', 38.653],
])('the fault "%s" is an error that is not remembered and logs no position', async (fault, lat) => {
  const legs = [leg('drive', { lat, lon: 34.83 })];
  valhalla.fault = fault;
  expect((await ask(legs)).json().code).toBe('upstream_failed');
  expect(backend.logLines.join('')).not.toContain(String(lat));
  valhalla.fault = 'none';
  expect((await ask(legs)).statusCode).toBe(200);
});

test.each([
  ['swapped coordinates', [leg('drive', { lat: 34.83, lon: 38.64 })], /legs\.0\.to\.lat: Outside Cappadocia/],
  ['too many legs', Array(51).fill(leg('drive')), /50/],
])('%s are refused with the reason', async (_, legs, reason) => {
  expect((await ask(legs)).json()).toMatchObject({
    code: 'invalid_request',
    message: expect.stringMatching(reason),
  });
});

test('without an address only road times are unavailable', async () => {
  const bare = await startTestBackend({ env: { VALHALLA_URL: '' } });
  onTestFinished(bare.close);
  const reply = await ask([leg('drive')], bare);
  expect([reply.statusCode, reply.json().code]).toEqual([503, 'not_configured']);
  expect((await bare.app.inject('/health')).statusCode).toBe(200);
});
