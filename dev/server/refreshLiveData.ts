import type { Context } from '@periyol/backend/core/context';

export async function refreshLiveData(_context: Context): Promise<void> {}
