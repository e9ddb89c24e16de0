import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PackFilesAdapter } from './types';

// Not the cache folder, which the system may empty while the visitor has no signal.
const root = (): Directory => new Directory(Paths.document, 'pack');

function entries(): (Directory | File)[] {
  const folder = root();
  return folder.exists ? folder.list() : [];
}

/** Runs one of the library's blocking calls, so that its failure is a rejection. */
const promised = <T>(call: () => T): Promise<T> => Promise.resolve().then(call);

export const adapter: PackFilesAdapter = {
  // iOS gives null when it cannot tell, whatever the type says. A full disk then shows when a write fails.
  freeBytes: () => promised(() => Paths.availableDiskSpace ?? Infinity),
  list: () => promised(() => entries().map(({ name }) => name)),
  async read(path) {
    const file = new File(root(), path);
    return file.exists ? file.bytes() : null;
  },
  readText: async (path) => new File(root(), path).text(),
  async write(files) {
    const folder = root();
    for (const [path, bytes] of files) {
      const file = new File(folder, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }
    // Those writes block the thread, so touches and drawing get a turn before the next ones.
    await new Promise((resolve) => setTimeout(resolve, 0));
  },
  remove: (name) =>
    promised(() =>
      entries()
        .find((entry) => entry.name === name)
        ?.delete(),
    ),
  async locate(name) {
    const { uri } = await promised(root);
    return (path) => Paths.join(uri, name, path);
  },
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
