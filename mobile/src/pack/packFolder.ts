import type { PackPart } from '@periyol/shared/schemas/pack';
import type { PackFilesAdapter } from '../device/packFiles/types';

const SEAL_SUFFIX = '.sealed';

/** A part's files are under its hash. Its seal is written after the last of them, and removed before the first. */
export function namesOf({ hash }: PackPart): { unpacked: string; chunks: string; seal: string } {
  return { unpacked: hash, chunks: `${hash}.chunks`, seal: hash + SEAL_SUFFIX };
}

export async function findMissingParts(files: PackFilesAdapter, parts: PackPart[]): Promise<PackPart[]> {
  const names = await files.list();
  return parts.filter((part) => !names.includes(namesOf(part).seal));
}

/** Of the kept parts, a sealed one keeps its files and an unfinished one its chunks. */
export async function removeAllBut(files: PackFilesAdapter, kept: PackPart[]): Promise<void> {
  const names = await files.list();
  const wanted = kept
    .map(namesOf)
    .flatMap(({ unpacked, seal, chunks }) => (names.includes(seal) ? [unpacked, seal] : [chunks]));
  const unwanted = names.filter((name) => !wanted.includes(name));
  const seals = unwanted.filter((name) => name.endsWith(SEAL_SUFFIX));
  for (const name of new Set([...seals, ...unwanted])) await files.remove(name);
}
