import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readGuide } from '@periyol/content/readGuide';
import { writeGuide } from '@periyol/content/writeGuide';
import type { StoredPhoto } from '@periyol/shared/schemas/editing';
import type { Place } from '@periyol/shared/schemas/place';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { exportContent } from '../../src/services/editing/exportContent';
import { importContent } from '../../src/services/editing/importContent';
import { currentGuide } from '../../src/services/editions';
import { startTestBackend, type TestBackend } from '../support';
import { openDesk, type Desk } from './desk';

const CASTLE = 'uchisar-castle';

let backend: TestBackend;
let desk: Desk;
let folder: string;

beforeEach(async () => {
  backend = await startTestBackend();
  folder = await mkdtemp(join(tmpdir(), 'periyol-content-'));
  await importContent(backend.context);
  desk = await openDesk(backend, 'Aylin');
});
afterEach(() => Promise.all([backend.close(), rm(folder, { recursive: true })]));

async function importWithCastle(change: (castle: Place) => Partial<Place>) {
  const guide = await readGuide();
  const places = guide.places.map((place) => (place.id === CASTLE ? { ...place, ...change(place) } : place));
  await writeGuide({ ...guide, places }, folder);
  return importContent(backend.context, folder);
}

test('importing the same files again publishes nothing, and brings back nothing that was removed', async () => {
  const [phrase] = (await readGuide()).phrases;
  const path = `/entries/phrases/${phrase?.id}`;
  await desk.send('DELETE', `${path}?revision=${(await desk.get<{ revision: string }>(path)).revision}`);
  await desk.publish();

  expect(await importContent(backend.context)).toEqual({ edition: undefined, kept: [] });
  expect((await desk.send('GET', path)).statusCode).toBe(404);
});

test("changed files neither overwrite an editor's work nor publish her unfinished draft", async () => {
  await desk.edit(CASTLE, () => ({ visitMinutes: 77 }));
  await desk.publish();
  await desk.edit(CASTLE, () => ({ nameLocal: 'Unfinished' }));

  const { edition, kept } = await importWithCastle(() => ({ visitMinutes: 33, aliases: ['From the files'] }));
  expect(edition?.number).toBe(3);
  expect(kept).toEqual([`places > ${CASTLE} > visitMinutes`]);

  const both = { visitMinutes: 77, aliases: ['From the files'] };
  const live = (await currentGuide(backend.db))?.places.find(({ id }) => id === CASTLE);
  expect(live).toMatchObject({ ...both, nameLocal: 'Uçhisar Kalesi' });
  expect((await desk.open(CASTLE)).entry).toMatchObject({ ...both, nameLocal: 'Unfinished' });
});

test('an imported translation of English that an editor has replaced is marked outdated', async () => {
  await desk.edit(CASTLE, ({ description }) => ({ description: { ...description, en: 'A rock.' } }));
  await importWithCastle(({ description }) => ({ description: { ...description, de: 'Neu übersetzt.' } }));
  expect((await desk.open(CASTLE)).outdated).toContainEqual(
    expect.objectContaining({ language: 'de', translation: 'Neu übersetzt.' }),
  );
});

test('an exported edition, photos included, imports into a new database as the same guide', async () => {
  const jpeg = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const hashes = (await desk.upload('/photos', jpeg)).json<StoredPhoto>();
  await desk.edit(CASTLE, () => ({ picture: { kind: 'photo', ...hashes, author: 'Aylin', licence: 'CC0' } }));
  const { publishedAt } = await desk.publish();
  await exportContent(backend.db, folder);
  expect(JSON.parse(await readFile(join(folder, 'edition.json'), 'utf8'))).toEqual({ publishedAt });

  const fresh = await startTestBackend();
  onTestFinished(() => fresh.close());
  await importContent(fresh.context, folder);
  expect(await currentGuide(fresh.db)).toEqual(await currentGuide(backend.db));
  expect(await importContent(backend.context, folder)).toEqual({ edition: undefined, kept: [] });
});
