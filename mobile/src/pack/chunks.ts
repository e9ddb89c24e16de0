import type { PackCalls } from '@periyol/shared/client/pack';
import type { FileSlice } from '@periyol/shared/client/transport';
import type { PackPart } from '@periyol/shared/schemas/pack';
import type { Bytes, PackFilesAdapter } from '../device/packFiles/types';
import { PackError } from './PackError';
import { namesOf } from './packFolder';

interface Chunk {
  path: string;
  hash: string;
  start: number;
  end: number;
}

export function chunksOf(part: PackPart): Chunk[] {
  return part.chunkHashes.map((hash, index) => ({
    path: `${namesOf(part).chunks}/${index}`,
    hash,
    start: index * part.chunkBytes,
    end: Math.min((index + 1) * part.chunkBytes, part.sizeBytes),
  }));
}

async function isIntact(files: PackFilesAdapter, chunk: Chunk, bytes: Bytes): Promise<boolean> {
  if (bytes.length !== chunk.end - chunk.start) return false;
  const digest = new Uint8Array(await files.sha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') === chunk.hash;
}

/** Null when the chunk was never saved, or was cut short by a kill. */
export async function readChunk(files: PackFilesAdapter, chunk: Chunk): Promise<Bytes | null> {
  const bytes = await files.read(chunk.path);
  return bytes && (await isIntact(files, chunk, bytes)) ? bytes : null;
}

export async function findMissingChunks(files: PackFilesAdapter, part: PackPart): Promise<Chunk[]> {
  const missing: Chunk[] = [];
  for (const chunk of chunksOf(part)) if (!(await readChunk(files, chunk))) missing.push(chunk);
  return missing;
}

/** Saves each chunk only if its hash is right, so a hotel's login page or another version never gets in. */
export async function downloadChunks(
  { files, server }: { files: PackFilesAdapter; server: Pick<PackCalls, 'readPart'> },
  { part, chunks }: { part: PackPart; chunks: Chunk[] },
  onSaved: (bytes: number) => void,
): Promise<void> {
  let slice: FileSlice | undefined;
  for (const chunk of chunks) {
    // A proxy may ignore the range and send everything, which then serves the later chunks too.
    if (!slice || slice.start + slice.bytes.length < chunk.end) {
      slice = await server.readPart(part.hash, chunk.start, chunk.end);
    }
    const bytes = slice.bytes.slice(chunk.start - slice.start, chunk.end - slice.start);
    if (!(await isIntact(files, chunk, bytes))) throw new PackError('damaged');
    await files.write([[chunk.path, bytes]]);
    onSaved(bytes.length);
  }
}
