import type { Settings } from '../../core/settings';
import { parseFlagPage, type SectorPosting } from '../balloons/parseFlagPage';
import { fetchText } from './upstream';

export interface SlotAuthority {
  readPostings(): Promise<SectorPosting[]>;
}

export function createSlotAuthority({ slotAuthorityUrl: url }: Settings): SlotAuthority | null {
  if (!url) return null;
  return { readPostings: async () => parseFlagPage(await fetchText({ name: 'The slot authority', url })) };
}
