import { sha256 } from '../blobs';

export function fingerprintOf(value: unknown): string {
  return sha256(Buffer.from(JSON.stringify(value)));
}
