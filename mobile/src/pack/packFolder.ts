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

export async function removeAllBut(files: PackFilesAdapter, kept: PackPart[]): Promise<void> {
  const unwanted = (await files.list()).filter((name) => !kept.some(({ hash }) => name.startsWith(hash)));
  const seals = unwanted.filter((name) => name.endsWith(SEAL_SUFFIX));
  for (const name of new Set([...seals, ...unwanted])) await files.remove(name);
}
