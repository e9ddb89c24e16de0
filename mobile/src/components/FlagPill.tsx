import type { Flag } from '@periyol/shared/rules/balloons/sectors';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';
import { Tag } from './Tag';

/** Circle, triangle and octagon, as on the road: many eyes cannot tell this green from this red. */
export const FLAG_LOOKS: Record<Flag | 'mixed', { icon: IconName; tone: Tone }> = {
  green: { icon: 'check-circle', tone: 'success' },
  yellow: { icon: 'alert', tone: 'warning' },
  red: { icon: 'close-octagon', tone: 'danger' },
  pending: { icon: 'clock-outline', tone: 'secondary' },
  unknown: { icon: 'help-circle-outline', tone: 'secondary' },
  mixed: { icon: 'circle-half-full', tone: 'accent' },
};

export function FlagPill({ flag }: { flag: Flag | 'mixed' }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`balloons.flag.${flag}`)} {...FLAG_LOOKS[flag]} />;
}
