import type { PackPart } from '@periyol/shared/schemas/pack';
import { Unzip, UnzipInflate } from 'fflate';
import type { Bytes, PackFilesAdapter } from '../device/packFiles/types';
import { chunksOf, readChunk } from './chunks';
import { PackError } from './PackError';
import { namesOf } from './packFolder';

/** Small, because fflate recurses once for each file in a step, and many tiles are tiny. */
const STEP_BYTES = 32 * 1024;
const INSIDE_THE_FOLDER = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

function join(pieces: Uint8Array[]): Bytes {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

/** Streams a part's saved chunks into files. Memory holds one chunk and one step's files, whatever its size. */
export async function unpackPart(
  files: PackFilesAdapter,
  part: PackPart,
  onUnpacked: (bytes: number) => void,
): Promise<void> {
  const names = namesOf(part);
  const finished: [string, Bytes][] = [];
  const archive = new Unzip((file) => {
    if (!INSIDE_THE_FOLDER.test(file.name)) throw new PackError('damaged');
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast): void => {
      if (error) throw new PackError('damaged');
      pieces.push(piece);
      if (isLast) finished.push([`${names.unpacked}/${file.name}`, join(pieces.splice(0))]);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (const chunk of chunksOf(part)) {
    const bytes = await readChunk(files, chunk);
    if (!bytes) throw new PackError('damaged');
    for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
      archive.push(bytes.subarray(offset, offset + STEP_BYTES));
      if (finished.length > 0) await files.write(finished.splice(0));
    }
    onUnpacked(bytes.length);
  }
  await files.write([[names.seal, Uint8Array.of(1)]]);
  await files.remove(names.chunks);
}
