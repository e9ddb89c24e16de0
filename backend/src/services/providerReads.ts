import type { Database } from '../core/database';

interface ProviderRead {
  provider: string;
  succeededAt: Date | null;
  failedAt: Date | null;
  failure: string | null;
}

export function providerReads(_db: Database): Promise<ProviderRead[]> {
  return Promise.resolve([]);
}
