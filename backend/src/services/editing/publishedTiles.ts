import { findPart } from '@periyol/shared/rules/guide/packLayout';
import { unzipSync, type Unzipped } from 'fflate';
import type { Database } from '../../core/database';
import { getBlob } from '../blobs';
import { currentEdition } from '../editions';

type TileReader = (path: string) => Promise<Uint8Array | undefined>;

/** Reads the light tiles and their index from the live pack, so that editors see the map that visitors have. */
export function createTileReader(db: Database): TileReader {
  let unpacked: { hash: string; files: Promise<Unzipped> } | undefined;

  async function unpack(hash: string): Promise<Unzipped> {
    try {
      const archive = await getBlob(db, hash);
      return archive ? unzipSync(archive.bytes, { filter: ({ name }) => !name.startsWith('dark/') }) : {};
    } catch (error) {
      unpacked = undefined;
      throw error;
    }
  }

  return async (path) => {
    const part = findPart((await currentEdition(db))?.packParts ?? [], 'tiles');
    if (!part) return undefined;
    if (unpacked?.hash !== part.hash) unpacked = { hash: part.hash, files: unpack(part.hash) };
    return (await unpacked.files)[path];
  };
}
