import { packManifestSchema, type PackManifest } from '../schemas/pack';
import type { FileSlice, Transport } from './transport';

export interface PackCalls {
  latest(): Promise<PackManifest>;
  readPart(hash: string, start: number, end: number): Promise<FileSlice>;
}

export function packCalls(transport: Transport): PackCalls {
  return {
    latest: () => transport.get('/pack/version', packManifestSchema),
    readPart: (hash, start, end) => transport.getRange(`/pack/parts/${hash}`, start, end),
  };
}
