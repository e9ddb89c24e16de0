import type { HapticsAdapter } from '@periyol/mobile/src/device/haptics/types';
import { handOver } from '../controls';

export const adapter: HapticsAdapter = { play: async (feel) => handOver({ kind: 'haptic', feel }) };
