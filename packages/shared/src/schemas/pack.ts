import * as z from 'zod/mini';
import { sha256Schema, slugSchema } from './basics';

/** One ZIP archive of a pack. A phone checks it chunk by chunk, so it never holds the whole in memory. */
const packPartSchema = z
  .object({
    name: slugSchema,
    hash: sha256Schema,
    sizeBytes: z.int().check(z.positive()),
    /** The room that its files take on a phone's disk. */
    unpackedBytes: z.int().check(z.nonnegative()),
    chunkBytes: z.int().check(z.positive()),
    chunkHashes: z.array(sha256Schema),
  })
  .check(z.refine((part) => part.chunkHashes.length === Math.ceil(part.sizeBytes / part.chunkBytes)));
export type PackPart = z.infer<typeof packPartSchema>;

export const packManifestSchema = z.object({
  format: z.int(),
  /** The number of the edition that the pack was built from. */
  version: z.string(),
  publishedAt: z.iso.datetime(),
  sizeBytes: z.int(),
  parts: z.array(packPartSchema).check(z.minLength(1)),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
