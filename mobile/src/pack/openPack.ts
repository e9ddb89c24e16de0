import bundledEdition from '@periyol/content/edition.json';
import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import type { SearchNames } from '@periyol/shared/rules/guide/guideSearch';
import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import {
  findPart,
  PACK_FORMAT,
  pictureFileName,
  pictureKey,
  TEXT_FILES,
  type PackPartName,
} from '@periyol/shared/rules/guide/packLayout';
import { TILE_INDEX_FILE, type TileIndex } from '@periyol/shared/rules/map/tileIndex';
import type { PackManifest } from '@periyol/shared/schemas/pack';
import type { PackFilesAdapter } from '../device/packFiles/types';
import { bundledGuide, type GuideSource } from '../guide/bundledGuide';
import { loadOnce, loadOncePer } from '../loading/arrivals';
import { findMissingParts, namesOf } from './packFolder';

export interface PackTiles {
  index: TileIndex;
  uriOf: (path: string) => string;
}

export interface OpenPack {
  manifest: PackManifest;
  /** Null when the app's own edition is the later one. */
  guide: GuideSource | null;
  tiles: () => Promise<PackTiles | null>;
}

interface PartReader {
  json<T>(part: PackPartName, path: string): Promise<T>;
  locate(part: PackPartName): Promise<((path: string) => string) | undefined>;
}

function createReader(files: PackFilesAdapter, { parts }: PackManifest): PartReader {
  function folderOf(name: PackPartName): string | undefined {
    const part = findPart(parts, name);
    return part && namesOf(part).unpacked;
  }
  return {
    json: async <T>(part: PackPartName, path: string) =>
      JSON.parse(await files.readText(`${folderOf(part)}/${path}`)) as T,
    async locate(part) {
      const folder = folderOf(part);
      return folder ? files.locate(folder) : undefined;
    },
  };
}

/** A file that can no longer be read gives way to the app's own edition, so the guide always opens. */
async function openGuide(read: PartReader): Promise<GuideSource> {
  const [keys, illustration, photo] = await Promise.all([
    read.json<string[]>('text', TEXT_FILES.pictureKeys),
    read.locate('illustrations'),
    read.locate('photos'),
  ]);
  const packed = new Set(keys);
  const uriOf = { illustration, photo };
  return {
    listing: loadOncePer((language) =>
      read
        .json<ListedEntry[]>('text', TEXT_FILES.listing(language))
        .catch(() => bundledGuide.listing(language)),
    ),
    guide: loadOncePer((language) =>
      read.json<LocalGuide>('text', TEXT_FILES.guide(language)).catch(() => bundledGuide.guide(language)),
    ),
    searchNames: loadOnce(() =>
      read.json<SearchNames>('text', TEXT_FILES.searchNames).catch(bundledGuide.searchNames),
    ),
    picture: (picture, size) =>
      packed.has(pictureKey(picture))
        ? uriOf[picture.kind]?.(pictureFileName(picture, size))
        : bundledGuide.picture(picture, size),
  };
}

async function openTiles(read: PartReader): Promise<PackTiles | null> {
  const uriOf = await read.locate('tiles');
  return uriOf ? { uriOf, index: await read.json<TileIndex>('tiles', TILE_INDEX_FILE) } : null;
}

/** Null when this release cannot read the pack, or its files are gone, as after restoring a backup. */
export async function openPack(files: PackFilesAdapter, manifest: PackManifest): Promise<OpenPack | null> {
  if (manifest.format !== PACK_FORMAT || (await findMissingParts(files, manifest.parts)).length > 0)
    return null;
  const read = createReader(files, manifest);
  const isLater = Date.parse(manifest.publishedAt) > Date.parse(bundledEdition.publishedAt);
  return {
    manifest,
    guide: isLater ? await openGuide(read).catch(() => null) : null,
    tiles: loadOnce(() => openTiles(read).catch(() => null)),
  };
}
