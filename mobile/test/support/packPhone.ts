import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPeriyolClient } from '@periyol/shared/client';
import { buildPart } from '../../../backend/src/services/pack/archive';
import { installPack } from '../../src/pack/installPack';
import { openPack } from '../../src/pack/openPack';
import { packStore } from '../../src/pack/packStore';
import { createStores } from '../../src/stores/createStores';
import { diskFiles } from './diskFiles';
import { memoryStorage } from './memoryStorage';

export const CHUNK_BYTES = 200;
const PHOTO = { kind: 'photo', hash: 'a'.repeat(64) };
const TILE = 'light/8/152/98.png';

const noise = (seed, outputLength) => createHash('shake256', { outputLength }).update(seed).digest();
const json = (value) => Buffer.from(JSON.stringify(value));

/** A small pack from the backend's own builder, with what a phone should find in it. */
export function makePack(version, { tilesOf = version, publishedAt = '2099-01-01T00:00:00.000Z' } = {}) {
  const contents = {
    guide: { edition: version, text: noise(version, 300).toString('hex') },
    photo: noise(`photo ${tilesOf}`, 500),
    tile: noise(`tile ${tilesOf}`, 754),
  };
  const built = Object.entries({
    tiles: { 'index.json': json({ columns: {} }), [TILE]: contents.tile },
    text: { 'en.json': json(contents.guide), 'pictureKeys.json': json([PHOTO.hash]) },
    photos: { [`${PHOTO.hash}.full.webp`]: contents.photo },
  }).map(([name, files]) => buildPart(name, new Map(Object.entries(files)), CHUNK_BYTES));
  return {
    contents,
    archives: new Map(built.map(({ part, archive }) => [part.hash, archive])),
    manifest: { format: 1, version, publishedAt, parts: built.map(({ part }) => part) },
  };
}

export const sendRange = ({ archive, start, end }) =>
  new Response(archive.subarray(start, end), { status: 206 });

/** Every call starts the app afresh: only the disk and the storage carry over. */
export function createPhone(parentFolder) {
  const storage = memoryStorage();
  const phone = { folder: mkdtempSync(join(parentFolder, 'phone-')), asked: [], install, open, readPack };

  async function openRecord(setItem = storage.setItem) {
    const record = createStores({ storage: { ...storage, setItem } }).open(packStore);
    await record.loaded;
    return record;
  }

  async function install(
    pack,
    { answer = sendRange, beforeChange = () => {}, files = {}, setItem = storage.setItem } = {},
  ) {
    async function fetch(url, { headers }) {
      const [start, last] = headers.range.match(/\d+/g).map(Number);
      const hash = url.split('/').pop();
      phone.asked.push({ part: pack.manifest.parts.find((part) => part.hash === hash).name, start });
      return answer({ archive: pack.archives.get(hash), start, end: last + 1 });
    }
    phone.asked = [];
    await installPack(pack.manifest, {
      files: { ...diskFiles(phone.folder, beforeChange), ...files },
      server: createPeriyolClient({ baseUrl: '', fetch, installId: '' }).pack,
      record: await openRecord(async (key, value) => {
        beforeChange();
        await setItem(key, value);
      }),
      onProgress() {},
      async onSwapped() {},
    });
  }

  async function open() {
    const { installed } = (await openRecord()).state.getState();
    return installed && openPack(diskFiles(phone.folder), installed);
  }

  async function readPack() {
    const { guide, tiles } = await open();
    return {
      guide: await guide.guide('en'),
      photo: readFileSync(guide.picture(PHOTO, 'full')),
      tile: readFileSync((await tiles()).uriOf(TILE)),
    };
  }

  return phone;
}
