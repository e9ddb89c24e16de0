import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** The pack's folder on a real disk. `beforeChange` may throw, which leaves that write cut in half. */
export function diskFiles(root, beforeChange = () => {}) {
  return {
    freeBytes: async () => 1e9,
    list: async () => readdirSync(root),
    read: async (path) =>
      existsSync(join(root, path)) ? new Uint8Array(readFileSync(join(root, path))) : null,
    readText: async (path) => readFileSync(join(root, path), 'utf8'),
    async write(files) {
      for (const [path, bytes] of files) {
        mkdirSync(dirname(join(root, path)), { recursive: true });
        writeFileSync(join(root, path), bytes.subarray(0, bytes.length >> 1));
        beforeChange();
        writeFileSync(join(root, path), bytes);
      }
    },
    async remove(name) {
      beforeChange();
      rmSync(join(root, name), { recursive: true, force: true });
    },
    locate: async (name) => (path) => join(root, name, path),
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
}
