import type { PackPartName } from '@periyol/shared/rules/guide/packLayout';
import type { PackPart } from '@periyol/shared/schemas/pack';
import { zipSync, type Zippable } from 'fflate';
import { sha256 } from '../blobs';

/** Small enough to arrive within the app's 15-second limit on a 150 kbit/s connection. */
const CHUNK_BYTES = 256 * 1024;
const DISK_BLOCK_BYTES = 4096;
/** ZIP records local time, so a fixed local date gives the same bytes in every time zone. */
const FILE_DATE = new Date(2000, 0, 1);

export const PART_CONTENT_TYPE = 'application/zip';

export type ArchiveFiles = Map<string, Uint8Array>;

/** The same files always give the same bytes, which is how a phone knows that a part has not changed. */
function zipFiles(files: ArchiveFiles): Buffer {
  const entries: Zippable = {};
  for (const [path, bytes] of [...files].sort(([a], [b]) => (a < b ? -1 : 1))) {
    entries[path] = [bytes, { level: path.endsWith('.json') ? 6 : 0 }];
  }
  const archive = zipSync(entries, { mtime: FILE_DATE });
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}

export function buildPart(
  name: PackPartName,
  files: ArchiveFiles,
  chunkBytes = CHUNK_BYTES,
): { part: PackPart; archive: Buffer } {
  const archive = zipFiles(files);
  const chunkHashes = Array.from({ length: Math.ceil(archive.length / chunkBytes) }, (_, index) =>
    sha256(archive.subarray(index * chunkBytes, (index + 1) * chunkBytes)),
  );
  const blocks = [...files.values()].reduce(
    (sum, { length }) => sum + Math.ceil(length / DISK_BLOCK_BYTES),
    0,
  );
  const sizes = { sizeBytes: archive.length, unpackedBytes: blocks * DISK_BLOCK_BYTES };
  return { archive, part: { name, hash: sha256(archive), ...sizes, chunkBytes, chunkHashes } };
}
