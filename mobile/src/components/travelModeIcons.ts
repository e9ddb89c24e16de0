import type { TravelMode } from '@periyol/shared/rules/travelTime';
import type { IconName } from './Icon';

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = { walk: 'walk', drive: 'car', transit: 'bus' };
