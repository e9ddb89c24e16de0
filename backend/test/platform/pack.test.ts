import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readGuide } from '@periyol/content/readGuide';
import { findPart } from '@periyol/shared/rules/guide/packLayout';
import { DAY_MS } from '@periyol/shared/rules/plainDate';
import { packManifestSchema } from '@periyol/shared/schemas/pack';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { expireOldData } from '../../src/jobs/expiry';
import { putBlob, sha256 } from '../../src/services/blobs';
import { restoreEdition } from '../../src/services/editing/publishing';
import { currentGuide, editionGuide } from '../../src/services/editions';
import { publishEdition, publishTiles } from '../../src/services/publishEdition';
import { startTestBackend } from '../support';

const TILES_DIR = await mkdtemp(join(tmpdir(), 'periyol-tiles-'));
const backend = await startTestBackend({ env: { TILES_DIR } });
const guide = await readGuide();
afterAll(() => Promise.all([backend.close(), rm(TILES_DIR, { recursive: true, force: true })]));

async function drawTiles() {
  for (const theme of ['light', 'dark']) {
    await mkdir(join(TILES_DIR, theme, '8/152'), { recursive: true });
    await writeFile(join(TILES_DIR, theme, '8/152/98.png'), randomBytes(400_000));
  }
  await writeFile(join(TILES_DIR, 'index.json'), JSON.stringify({ columns: { '8/152': [98] } }));
}

const latest = async () => packManifestSchema.parse((await backend.app.inject('/pack/version')).json());
const download = (hash, headers = {}) => backend.app.inject({ url: `/pack/parts/${hash}`, headers });
const unzipPart = async (name) =>
  unzipSync((await download(findPart((await latest()).parts, name).hash)).rawPayload);

function publish(firstPlace = {}) {
  const places = guide.places.with(0, { ...guide.places[0], ...firstPlace });
  return publishEdition(backend.context, { guide: { ...guide, places }, publishedBy: 'An editor', note: '' });
}

async function partsChangedBy(change) {
  const before = (await latest()).parts.map(({ hash }) => hash);
  await change();
  return (await latest()).parts.filter(({ hash }) => !before.includes(hash)).map(({ name }) => name);
}

const beforeAnyEdition = await backend.app.inject('/pack/version');
await drawTiles();
await publish();

test('there is no pack before the first edition', () => {
  expect([beforeAnyEdition.statusCode, beforeAnyEdition.json().code]).toEqual([503, 'no_data']);
});

test('the manifest gives the true size and hash of every part and chunk', async () => {
  const { parts, sizeBytes } = await latest();
  let total = 0;
  for (const { hash, chunkBytes, chunkHashes } of parts) {
    const whole = await download(hash);
    expect(sha256(whole.rawPayload)).toBe(hash);
    expect(whole.headers['cache-control']).toContain('immutable');
    total += whole.rawPayload.length;
    for (const [index, chunkHash] of chunkHashes.entries()) {
      const chunk = await download(hash, {
        range: `bytes=${index * chunkBytes}-${(index + 1) * chunkBytes - 1}`,
      });
      expect([chunk.statusCode, sha256(chunk.rawPayload)]).toEqual([206, chunkHash]);
    }
  }
  expect(total).toBe(sizeBytes);
});

test('the pack holds the text in each language, the pictures and both themes of the map', async () => {
  const { names, picture } = guide.regions[0];
  expect(JSON.parse(strFromU8((await unzipPart('text'))['tr.json'])).regions[0].names).toBe(names.tr);
  expect(Object.keys(await unzipPart('illustrations'))).toContain(`${picture.id}.thumb.webp`);
  expect(Object.keys(await unzipPart('tiles'))).toEqual([
    'dark/8/152/98.png',
    'index.json',
    'light/8/152/98.png',
  ]);
});

test.each([
  [{ range: 'bytes=-10' }, 206],
  [{ range: 'bytes=99999999-' }, 416],
  [{ range: 'bytes=0-9', 'if-range': '"another version"' }, 200],
  [{ range: 'bytes=0-9,20-29' }, 200],
  [{ range: 'pages=1' }, 200],
])('a download with %j is answered with %i', async (headers, status) => {
  expect((await download((await latest()).parts[0].hash, headers)).statusCode).toBe(status);
});

test('a text correction changes only the text, whatever tiles this copy has on disk', async () => {
  await publish();
  await drawTiles();
  expect(await partsChangedBy(() => publish({ names: { en: 'Corrected' } }))).toEqual(['text']);
  expect((await currentGuide(backend.db)).places[0].names.en).toBe('Corrected');
  expect(await editionGuide(backend.db, 1)).toEqual(guide);
});

test('new tiles change only the tiles, and the same tiles publish nothing', async () => {
  await drawTiles();
  expect(await partsChangedBy(() => publishTiles(backend.context))).toEqual(['tiles']);
  expect(await publishTiles(backend.context)).toBeUndefined();
});

test('a photo is served only inside a published pack', async () => {
  const hash = await putBlob(backend.db, Buffer.from('a photo'), 'image/webp');
  expect((await download(hash)).statusCode).toBe(404);
  await publish({ picture: { kind: 'photo', hash, thumbHash: hash, author: 'Ayşe', licence: 'CC0' } });
  expect(strFromU8((await unzipPart('photos'))[`${hash}.full.webp`])).toBe('a photo');
});

test('a faulty guide publishes nothing and names the fault', async () => {
  const before = await latest();
  await expect(publish({ lat: 34.8 })).rejects.toMatchObject({
    code: 'invalid_content',
    details: [{ path: 'places.0.lat' }],
  });
  expect(await latest()).toEqual(before);
});

test('a picture that does not exist is named', async () => {
  await expect(publish({ picture: { kind: 'illustration', id: 'never-drawn' } })).rejects.toMatchObject({
    code: 'invalid_content',
    details: [{ message: expect.stringContaining('never-drawn') }],
  });
  const hash = '0'.repeat(64);
  const picture = { kind: 'photo', hash, thumbHash: hash, author: 'Ayşe', licence: 'CC0' };
  await expect(publish({ picture })).rejects.toMatchObject({
    code: 'invalid_content',
    message: expect.stringContaining('Ayşe'),
  });
});

test('two publications at once become two editions', async () => {
  const [one, other] = await Promise.all([publish(), publish()]);
  expect(Math.abs(one.number - other.number)).toBe(1);
});

test('a replaced pack is served for a week more, and its edition can be restored after that', async () => {
  const servedOf = async ({ packParts }) => {
    await expireOldData(backend.context);
    const replies = await Promise.all(packParts.map(({ hash }) => download(hash)));
    return packParts.filter((_, index) => replies[index].statusCode === 200).map(({ name }) => name);
  };
  const wholePack = ['text', 'illustrations', 'photos', 'tiles'];
  const hash = await putBlob(backend.db, Buffer.from('an old photo'), 'image/webp');
  const old = await publish({
    picture: { kind: 'photo', hash, thumbHash: hash, author: 'Ayşe', licence: 'CC0' },
  });
  backend.clock.advance(100 * DAY_MS);
  expect(await servedOf(old)).toEqual(wholePack);

  const live = await publish();
  backend.clock.advance(7 * DAY_MS - 1);
  expect(await servedOf(old)).toEqual(wholePack);

  backend.clock.advance(1);
  expect(await servedOf(old)).toEqual(['tiles']);
  expect(await servedOf(live)).toEqual(['text', 'illustrations', 'tiles']);

  await restoreEdition(backend.context, { number: old.number, liveNumber: live.number }, 'An editor');
  expect((await latest()).parts).toEqual(old.packParts);
  expect(await servedOf(old)).toEqual(wholePack);
});
