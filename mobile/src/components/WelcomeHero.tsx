import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { DAWN_BALLOONS } from './Cover';
import { Hero } from './Hero';

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <Hero
      picture={DAWN_BALLOONS}
      minHeight={260}
      eyebrow={t('settings.welcome.eyebrow')}
      title="Periyol"
      caption={t('settings.welcome.tagline')}
    />
  );
}
