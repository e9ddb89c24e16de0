import type { Sky } from '@periyol/shared/rules/balloons/sky';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/Icon';

const BY_DAY: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  freezingRain: 'weather-snowy-rainy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunder: 'weather-lightning',
};
const BY_NIGHT: typeof BY_DAY = {
  ...BY_DAY,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

export function SkyIcon({
  sky,
  size,
  isNight,
}: {
  sky: Sky | null;
  size: number;
  isNight?: boolean;
}): ReactNode {
  return <Icon name={sky ? (isNight ? BY_NIGHT : BY_DAY)[sky] : 'thermometer'} size={size} color="accent" />;
}
