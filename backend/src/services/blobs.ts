import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { blobs } from '../models/editions';

const SLICE_BYTES = 512 * 1024;

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function describeBlob(
  db: Database,
  hash: string,
): Promise<{ contentType: string; sizeBytes: number } | undefined> {
  const [blob] = await db
    .select({ contentType: blobs.contentType, sizeBytes: sql<number>`octet_length(${blobs.bytes})` })
    .from(blobs)
    .where(eq(blobs.hash, hash));
  return blob;
}

/** Keeps the bytes, once however often they are given, and returns their hash. */
export async function putBlob(db: Database, bytes: Buffer, contentType: string): Promise<string> {
  const hash = sha256(bytes);
  if (!(await describeBlob(db, hash))) {
    await db.insert(blobs).values({ hash, contentType, bytes }).onConflictDoNothing();
  }
  return hash;
}

export async function getBlob(db: Database, hash: string): Promise<typeof blobs.$inferSelect | undefined> {
  const [blob] = await db.select().from(blobs).where(eq(blobs.hash, hash));
  return blob;
}

/** The bytes from `start` up to `end`, a slice at a time, so that a download costs little memory. */
export async function* streamBlob(
  db: Database,
  hash: string,
  start: number,
  end: number,
): AsyncGenerator<Buffer> {
  for (let offset = start; offset < end; offset += SLICE_BYTES) {
    const length = Math.min(SLICE_BYTES, end - offset);
    const rows = await db
      .select({ slice: sql<Buffer>`substring(${blobs.bytes} from ${offset + 1}::int for ${length}::int)` })
      .from(blobs)
      .where(eq(blobs.hash, hash));
    yield* rows.map(({ slice }) => slice);
  }
}
