import { mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildPart } from '../../backend/src/services/pack/archive';
import { diskFiles } from './support/diskFiles';
import { CHUNK_BYTES, createPhone, makePack, sendRange } from './support/packPhone';

// The real one loads pictures through the bundler.
vi.mock('../src/guide/bundledGuide', () => ({ bundledGuide: { guide: async () => 'the bundled guide' } }));

const scratch = mkdtempSync(join(tmpdir(), 'periyol-pack-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const [first, second] = [makePack('1'), makePack('2')];

async function phoneWithFirstPack() {
  const phone = createPhone(scratch);
  await phone.install(first);
  return phone;
}

function dropAfter(bytes) {
  return (request) => {
    bytes -= request.end - request.start;
    if (bytes < 0) throw new TypeError('Network request failed');
    return sendRange(request);
  };
}

function killAfter(changes) {
  return () => {
    if (changes-- <= 0) throw new Error('Killed');
  };
}

function packOfTiles(files, chunkBytes) {
  const { part, archive } = buildPart('tiles', new Map(files), chunkBytes);
  return { archives: new Map([[part.hash, archive]]), manifest: { ...first.manifest, parts: [part] } };
}

describe('an update cut at byte 400 of 1,000', () => {
  async function interrupted() {
    expect(second.manifest.parts[0].sizeBytes).toBe(1000);
    const phone = await phoneWithFirstPack();
    await expect(phone.install(second, { answer: dropAfter(400) })).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(await phone.readPack()).toEqual(first.contents);
    return phone;
  }

  test.each([
    ['each range', sendRange, [400, 600, 800]],
    ['all the rest', (request) => sendRange({ ...request, end: undefined }), [400]],
    ['the whole file with status 200', ({ archive }) => new Response(archive), [400]],
  ])('is finished when the server sends %s', async (_, answer, starts) => {
    const phone = await interrupted();
    await phone.install(second, { answer });
    expect(phone.asked.filter(({ part }) => part === 'tiles').map(({ start }) => start)).toEqual(starts);
    expect(await phone.readPack()).toEqual(second.contents);
  });

  test.each([
    [
      'the tail of another version',
      (request) => sendRange({ ...request, archive: [...makePack('3').archives.values()][0] }),
    ],
    ["a hotel's login page", () => new Response('<html>Enter your room number</html>'.padEnd(1000))],
  ])('throws away %s, keeps the old pack, and can be retried', async (_, answer) => {
    const phone = await interrupted();
    await expect(phone.install(second, { answer })).rejects.toMatchObject({ fault: 'damaged' });
    expect(await phone.readPack()).toEqual(first.contents);
    await phone.install(second);
    expect(await phone.readPack()).toEqual(second.contents);
  });
});

test('any run of dropped connections and kills leaves a whole pack, old or new, and then finishes', async () => {
  const mishap = fc.record({ bytes: fc.nat(3000), changes: fc.nat(40) });
  await fc.assert(
    fc.asyncProperty(fc.array(mishap, { minLength: 1, maxLength: 5 }), async (mishaps) => {
      const phone = await phoneWithFirstPack();
      for (const { bytes, changes } of mishaps) {
        await phone
          .install(second, { answer: dropAfter(bytes), beforeChange: killAfter(changes) })
          .catch(() => {});
        expect([first.contents, second.contents]).toContainEqual(await phone.readPack());
      }
      await phone.install(second);
      expect(await phone.readPack()).toEqual(second.contents);
      expect(readdirSync(phone.folder).sort()).toEqual(
        second.manifest.parts.flatMap(({ hash }) => [hash, `${hash}.sealed`]).sort(),
      );
    }),
    { seed: 9, numRuns: 80 },
  );
});

test('photos and tiles still load after the system moves the folder', async () => {
  const phone = await phoneWithFirstPack();
  renameSync(phone.folder, (phone.folder += '-moved'));
  expect(await phone.readPack()).toEqual(first.contents);
});

test('a text correction fetches only the text', async () => {
  const phone = await phoneWithFirstPack();
  const corrected = makePack('2', { tilesOf: '1' });
  await phone.install(corrected);
  expect(new Set(phone.asked.map(({ part }) => part))).toEqual(new Set(['text']));
  expect(await phone.readPack()).toEqual(corrected.contents);
});

test.each([
  ['too little room', second, { files: { freeBytes: async () => 5_000_000 } }, 'noSpace'],
  ['a later format', { ...second, manifest: { ...second.manifest, format: 2 } }, {}, 'newerFormat'],
])('%s is refused before anything is fetched', async (_, pack, options, fault) => {
  const phone = await phoneWithFirstPack();
  await expect(phone.install(pack, options)).rejects.toMatchObject({ fault });
  expect(phone.asked).toEqual([]);
  expect(await phone.readPack()).toEqual(first.contents);
});

test('the old pack stays when the swap cannot be saved', async () => {
  const phone = await phoneWithFirstPack();
  const setItem = () => Promise.reject(new Error('database or disk is full'));
  await expect(phone.install(second, { setItem })).rejects.toMatchObject({ fault: 'notSaved' });
  expect(await phone.readPack()).toEqual(first.contents);
});

test('a file name that leaves the folder is refused', async () => {
  const phone = createPhone(scratch);
  const pack = packOfTiles([['../outside.png', Buffer.from('x')]], CHUNK_BYTES);
  await expect(phone.install(pack)).rejects.toMatchObject({ fault: 'damaged' });
  expect(readdirSync(phone.folder)).not.toContain('outside.png');
});

test('unpacking writes files as it reads, and never gets more than a chunk or two ahead', async () => {
  const phone = createPhone(scratch);
  const disk = diskFiles(phone.folder);
  const tiles = Array.from({ length: 300 }, (_, index) => [
    `light/${index}.png`,
    Buffer.alloc(10_000, index),
  ]);
  let [held, mostHeld] = [0, 0];
  await phone.install(packOfTiles(tiles, 100_000), {
    files: {
      async read(path) {
        const bytes = await disk.read(path);
        mostHeld = Math.max(mostHeld, (held += bytes?.length ?? 0));
        return bytes;
      },
      write(files) {
        for (const [path, bytes] of files) if (path.endsWith('.png')) held -= bytes.length;
        return disk.write(files);
      },
    },
  });
  expect(mostHeld).toBeGreaterThan(0);
  expect(mostHeld).toBeLessThan(200_000);
});

test("an edition older than the app's own gives its map but not its text", async () => {
  const phone = createPhone(scratch);
  await phone.install(makePack('1', { publishedAt: '2020-01-01T00:00:00.000Z' }));
  const pack = await phone.open();
  expect(pack.guide).toBeNull();
  expect(await pack.tiles()).toMatchObject({ index: { columns: {} } });
});

test('damaged text gives way to the bundled guide, and lost files count as no pack', async () => {
  const phone = await phoneWithFirstPack();
  writeFileSync(join(phone.folder, first.manifest.parts[1].hash, 'en.json'), '{');
  expect((await phone.readPack()).guide).toBe('the bundled guide');
  for (const name of readdirSync(phone.folder)) rmSync(join(phone.folder, name), { recursive: true });
  expect(await phone.open()).toBeNull();
});
