import type { PackFilesAdapter } from '@periyol/mobile/src/device/packFiles/types';
import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { controls } from '../controls';

/** IndexedDB plays the phone's disk, with one record for each file. */
const disk = createStore('periyol-pack', 'files');

const topName = (path: string): string => path.replace(/\/.*/, '');

async function pathsUnder(name: string): Promise<string[]> {
  return (await keys<string>(disk)).filter((path) => topName(path) === name);
}

export const adapter: PackFilesAdapter = {
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return controls.getState().storageFull ? 0 : quota - usage;
  },
  list: async () => [...new Set((await keys<string>(disk)).map(topName))],
  async read(path) {
    const bytes = await get<ArrayBuffer>(path, disk);
    return bytes ? new Uint8Array(bytes) : null;
  },
  readText: async (path) => new TextDecoder().decode(await get<ArrayBuffer>(path, disk)),
  async write(files) {
    if (controls.getState().storageFull) throw new Error('No space left on device');
    await setMany(
      files.map(([path, bytes]) => [path, bytes.slice().buffer]),
      disk,
    );
  },
  remove: async (name) => delMany(await pathsUnder(name), disk),
  async locate(name) {
    const paths = await pathsUnder(name);
    const contents = await getMany<ArrayBuffer>(paths, disk);
    const addresses: Record<string, string> = {};
    return (path) =>
      (addresses[path] ??= URL.createObjectURL(new Blob([contents[paths.indexOf(`${name}/${path}`)] ?? ''])));
  },
  sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};
