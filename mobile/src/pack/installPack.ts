import type { PackCalls } from '@periyol/shared/client/pack';
import { PACK_FORMAT } from '@periyol/shared/rules/guide/packLayout';
import type { PackManifest } from '@periyol/shared/schemas/pack';
import type { PackFilesAdapter } from '../device/packFiles/types';
import type { OpenStore } from '../stores/openStore';
import { downloadChunks, findMissingChunks } from './chunks';
import { PackError } from './PackError';
import { findMissingParts, removeAllBut } from './packFolder';
import type { PackRecord } from './packStore';
import { unpackPart } from './unpackPart';

/** Left free, so that the pack never takes the room that a route needs to be saved. */
const SPARE_BYTES = 5_000_000;

export interface PackProgress {
  step: 'downloading' | 'unpacking';
  doneBytes: number;
  totalBytes: number;
}

interface Installation {
  files: PackFilesAdapter;
  server: Pick<PackCalls, 'readPart'>;
  record: OpenStore<PackRecord>;
  /** May throw, to stop the installation where it is. */
  onProgress: (progress: PackProgress) => void;
  /** Moves the screens over to the new pack, while the old one's files still exist. */
  onSwapped: () => Promise<void>;
}

export function sumOf<T>(items: T[], bytesOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + bytesOf(item), 0);
}

async function fetchMissingParts(manifest: PackManifest, installation: Installation): Promise<void> {
  const { files, onProgress } = installation;
  const parts = await findMissingParts(files, manifest.parts);
  const downloads = await Promise.all(
    parts.map(async (part) => ({ part, chunks: await findMissingChunks(files, part) })),
  );
  const totalBytes = sumOf(parts, (part) => part.sizeBytes);
  const remainingBytes = sumOf(downloads, ({ chunks }) => sumOf(chunks, ({ start, end }) => end - start));

  const neededBytes = remainingBytes + sumOf(parts, (part) => part.unpackedBytes) + SPARE_BYTES;
  const lackingBytes = neededBytes - (await files.freeBytes());
  if (lackingBytes > 0) throw new PackError('noSpace', lackingBytes);

  function begin(step: PackProgress['step'], doneBytes: number): (bytes: number) => void {
    onProgress({ step, doneBytes, totalBytes });
    return (bytes) => onProgress({ step, doneBytes: (doneBytes += bytes), totalBytes });
  }
  const onSaved = begin('downloading', totalBytes - remainingBytes);
  for (const download of downloads) await downloadChunks(installation, download, onSaved);
  const onUnpacked = begin('unpacking', 0);
  for (const part of parts) await unpackPart(files, part, onUnpacked);
}

/** Installs a pack beside the present one, then swaps. Stopped at any point, it carries on from there. */
export async function installPack(manifest: PackManifest, installation: Installation): Promise<void> {
  const { files, record, onSwapped } = installation;
  if (manifest.format !== PACK_FORMAT) throw new PackError('newerFormat');
  const before = record.state.getState();
  await removeAllBut(files, [...manifest.parts, ...(before.installed?.parts ?? [])]);
  await fetchMissingParts(manifest, installation);

  if (!(await record.update(() => ({ installed: manifest, wanted: false })))) {
    await record.update(() => before);
    throw new PackError('notSaved');
  }
  await onSwapped();
  await removeAllBut(files, manifest.parts);
}
